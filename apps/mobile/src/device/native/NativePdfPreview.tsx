import type { ReactElement } from 'react';
import Pdf from 'react-native-pdf';
import type { PdfPreviewProps } from '../documents';

const FIT_TO_WIDTH = 0;

export function NativePdfPreview({ uri, style, onError }: PdfPreviewProps): ReactElement {
  return <Pdf source={{ uri }} style={style} fitPolicy={FIT_TO_WIDTH} onError={onError} />;
}
