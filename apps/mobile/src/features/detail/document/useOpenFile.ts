import type { ItemSummary } from '@save-search/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDownloadMedia } from '../../../data/hooks/useItemMedia';
import { useErrorToast } from '../../../ui';
import { getFileName } from '../itemFiles';
import { useDocumentViewer } from './useDocumentViewer';

interface FileOpener {
  /** Downloads the item's file and opens it in the system's viewer, unless the user has left the screen by then. */
  openFile: () => void;
  /** From 0 to 1 during the download, and null otherwise. */
  downloadedFraction: number | null;
}

export function useOpenFile(item: ItemSummary): FileOpener {
  const { t } = useTranslation();
  const openViewer = useDocumentViewer(item, t('detail.document.noViewer'));
  const download = useDownloadMedia();
  const showError = useErrorToast();
  const [fraction, setFraction] = useState(0);

  function openFile(): void {
    if (download.isPending) {
      return;
    }
    setFraction(0);
    download.mutate(
      { itemId: item.id, fileName: getFileName(item), onProgress: setFraction },
      { onSuccess: openViewer, onError: showError },
    );
  }

  return { openFile, downloadedFraction: download.isPending ? fraction : null };
}
