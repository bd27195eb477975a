import { splitAnnotation, splitCapturedText } from '@save-search/text';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useItemActions } from '../../data/hooks/useItemActions';
import { useDevice } from '../../device/DeviceProvider';
import { pickFiles, type FileSource } from './fileSources';
import { getFileError } from './inputErrors';

interface AddRequest {
  text: string;
  /** With a source, the user picks files from it and `text` is their caption. */
  fileSource?: FileSource;
}

export interface AddResult {
  savedCount: number;
  /** One message for each picked file that was not saved. */
  fileErrors?: string[];
  deniedSource?: FileSource;
}

export type AddItemsMutation = UseMutationResult<AddResult, Error, AddRequest>;

export function useAddItems(): AddItemsMutation {
  const { t } = useTranslation();
  const { filePickers, permissions } = useDevice();
  const { saveFile, saveLink, saveNote } = useItemActions();

  async function addText(text: string): Promise<AddResult> {
    const { urls, note, tagNames: tags } = splitCapturedText(text);
    if (urls.length === 0) {
      await saveNote({ note, tags });
      return { savedCount: 1 };
    }
    for (const url of urls) {
      await saveLink({ url, note, tags });
    }
    return { savedCount: urls.length };
  }

  async function addFiles(source: FileSource, caption: string): Promise<AddResult> {
    if ((await permissions.requestPermission(source)) === 'denied') {
      return { savedCount: 0, deniedSource: source };
    }
    const files = await pickFiles(filePickers, source);
    const validFiles = files.filter((file) => getFileError(file, t) === null);
    const { note, tagNames: tags } = splitAnnotation(caption);
    for (const file of validFiles) {
      await saveFile(file, { note, tags });
    }
    return { savedCount: validFiles.length, fileErrors: files.flatMap((file) => getFileError(file, t) ?? []) };
  }

  return useMutation({
    mutationFn: ({ text, fileSource }) => (fileSource ? addFiles(fileSource, text) : addText(text)),
  });
}
