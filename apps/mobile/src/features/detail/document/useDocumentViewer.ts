import type { ItemSummary } from '@save-search/contract';
import { useDevice } from '../../../device/DeviceProvider';
import { useToast } from '../../../ui';
import { getMimeType } from '../itemFiles';

/** Returns a function that opens the item's downloaded file in the system's viewer, or says that there is none. */
export function useDocumentViewer(
  item: Pick<ItemSummary, 'mimeType'>,
  noViewerMessage: string,
): (path: string) => void {
  const { documentViewer } = useDevice();
  const showToast = useToast();

  return (path) => {
    documentViewer
      .openDocument({ path, mimeType: getMimeType(item) })
      .catch(() => showToast({ message: noViewerMessage, isError: true }));
  };
}
