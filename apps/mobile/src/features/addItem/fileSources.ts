import type { FilePickers, PickedFile } from '../../device/filePickers';

/** Each source has the name of the permission that it needs. */
export const FILE_SOURCES = ['photos', 'camera', 'files'] as const;
export type FileSource = (typeof FILE_SOURCES)[number];

/** Returns no files if the user cancels. */
export async function pickFiles(filePickers: FilePickers, source: FileSource): Promise<PickedFile[]> {
  if (source === 'photos') {
    return filePickers.pickPhotos();
  }
  const file = await (source === 'camera' ? filePickers.takePhoto() : filePickers.pickDocument());
  return file ? [file] : [];
}
