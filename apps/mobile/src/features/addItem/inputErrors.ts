import { MAX_MEDIA_BYTES, MAX_MEDIA_MEGABYTES, MAX_NOTE_LENGTH } from '@save-search/contract';
import type { TFunction } from 'i18next';
import type { PickedFile } from '../../device/filePickers';

/** Returns why `text` cannot be saved, or null if it can. */
export function getTextError(text: string, t: TFunction): string | null {
  return text.length > MAX_NOTE_LENGTH ? t('common.errors.note_too_long', { noteLength: MAX_NOTE_LENGTH }) : null;
}

/** Returns why the file cannot be saved, or null if it can. */
export function getFileError({ fileName, sizeBytes }: PickedFile, t: TFunction): string | null {
  if (sizeBytes > MAX_MEDIA_BYTES) {
    return t('addItem.errors.fileTooLarge', { fileName, megabytes: MAX_MEDIA_MEGABYTES });
  }
  return sizeBytes === 0 ? t('addItem.errors.fileEmpty', { fileName }) : null;
}
