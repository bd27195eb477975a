import type { OutgoingFile } from './documents';

/** The system's share sheet. Each method also resolves if the user cancels. */
export interface SystemShare {
  shareText(text: string): Promise<void>;
  shareUrl(url: string): Promise<void>;
  shareFile(file: OutgoingFile): Promise<void>;
}
