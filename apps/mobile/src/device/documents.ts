import type { StyleProp, ViewStyle } from 'react-native';

/** A file to hand to another app. */
export interface OutgoingFile {
  /** A result of `getTemporaryPath`. The other app shows its last segment as the file name. */
  path: string;
  mimeType: string;
}

export interface DocumentViewer {
  /** Opens `file` in the system's viewer. Rejects if no app can show it. */
  openDocument(file: OutgoingFile): Promise<void>;
}

/** Scrollable pages that fill the width of `style`. */
export interface PdfPreviewProps {
  /** The result of `Files.getUri`. */
  uri: string;
  style?: StyleProp<ViewStyle>;
  onError?: (error: unknown) => void;
}
