import { isVideo, type SharedContent } from '@save-search/contract';
import type { NumberFormatter } from './numberFormatter.ts';
import { joinMetaParts } from './textDirection.ts';
import type { Translator } from './translators.ts';

type DescribedFile = Pick<SharedContent, 'fileName' | 'mimeType' | 'durationSeconds' | 'pageCount' | 'sizeBytes'>;

/** Captures "pdf" in "lease.pdf". */
const FILE_EXTENSION = /\.([a-z\d]{1,5})$/i;

function getFileKind(file: DescribedFile, t: Translator): string {
  const extension = file.fileName?.match(FILE_EXTENSION)?.[1];
  return isVideo(file) ? t('item.video') : (extension?.toUpperCase() ?? t('item.types.document'));
}

/** "PDF · 6 pages · 420 KB" */
export function describeFile(file: DescribedFile, t: Translator, formatter: NumberFormatter): string {
  return joinMetaParts([
    getFileKind(file, t),
    file.durationSeconds !== null && formatter.formatDuration(file.durationSeconds),
    file.pageCount !== null && t('item.pageCount', { count: file.pageCount }),
    file.sizeBytes !== null && formatter.formatFileSize(file.sizeBytes),
  ]);
}
