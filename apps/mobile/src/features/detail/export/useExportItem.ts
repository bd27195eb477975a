import type { Item } from '@save-search/contract';
import { getDisplayTitle } from '@save-search/locales';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useDownloadMedia } from '../../../data/hooks/useItemMedia';
import { useDevice } from '../../../device/DeviceProvider';
import type { OutgoingFile } from '../../../device/documents';
import { getTemporaryPath } from '../../../device/files';
import { useErrorToast, useFormatter } from '../../../ui';
import { getFileName, getMimeType } from '../itemFiles';
import { formatItemText } from './formatItemText';

export type ItemExportFormat = 'original' | 'text';

/** Hands one item to the system's share sheet as a file. */
export function useExportItem(item: Item): UseMutationResult<void, unknown, ItemExportFormat> {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { files, share } = useDevice();
  const download = useDownloadMedia();
  const showError = useErrorToast();

  async function downloadOriginalFile(): Promise<OutgoingFile> {
    const path = await download.mutateAsync({ itemId: item.id, fileName: getFileName(item) });
    return { path, mimeType: getMimeType(item) };
  }

  async function writeTextFile(): Promise<OutgoingFile> {
    // Its own directory, because the original file can have the same name.
    const path = getTemporaryPath(`${item.id}-text`, `${getDisplayTitle(item, t)}.txt`);
    await files.writeText(path, formatItemText(item, t, formatter));
    return { path, mimeType: 'text/plain' };
  }

  return useMutation({
    async mutationFn(format) {
      const file = format === 'original' ? await downloadOriginalFile() : await writeTextFile();
      await share.shareFile(file);
    },
    onError: showError,
  });
}
