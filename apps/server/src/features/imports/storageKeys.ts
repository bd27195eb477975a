import type { ImportJobRow, StagedContent } from '../../database/tables/imports.ts';

type ImportReference = Pick<ImportJobRow, 'id' | 'ownerId'>;

/** The directory of the upload and its extracted attachments. It is deleted when the import ends. */
export function getImportDirectoryKey({ id, ownerId }: ImportReference): string {
  return `${ownerId}/imports/${id}`;
}

export function getUploadKey(job: ImportReference): string {
  return `${getImportDirectoryKey(job)}/upload`;
}

/** The name comes from the file's hash, so a file that many messages attach is stored once. */
export function getAttachmentKey(
  job: ImportReference,
  { deduplicationKey }: Pick<StagedContent, 'deduplicationKey'>,
): string {
  return `${getImportDirectoryKey(job)}/${encodeURIComponent(deduplicationKey ?? '')}`;
}
