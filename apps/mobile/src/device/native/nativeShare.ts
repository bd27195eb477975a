import { viewDocument } from '@react-native-documents/viewer';
import Share, { type ShareOptions } from 'react-native-share';
import type { DocumentViewer } from '../documents';
import type { Files } from '../files';
import type { SystemShare } from '../systemShare';

async function openShareSheet(options: ShareOptions): Promise<void> {
  await Share.open({ ...options, failOnCancel: false });
}

export function createNativeShare(files: Files): SystemShare {
  return {
    shareText: (text) => openShareSheet({ message: text }),
    shareUrl: (url) => openShareSheet({ url }),
    shareFile: ({ path, mimeType }) => openShareSheet({ url: files.getUri(path), type: mimeType }),
  };
}

export function createNativeDocumentViewer(files: Files): DocumentViewer {
  return {
    async openDocument({ path, mimeType }) {
      await viewDocument({ uri: files.getUri(path), mimeType });
    },
  };
}
