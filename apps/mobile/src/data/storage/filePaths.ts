// Each image path has an extension, because iOS appends `.png` to a file URI without one.
// Decoders detect the format from the content.

export const ITEMS_DIRECTORY = 'items';
export const UPLOADS_DIRECTORY = 'uploads';

export function getItemDirectory(itemId: string): string {
  return `${ITEMS_DIRECTORY}/${itemId}`;
}

export function getThumbnailPath(itemId: string): string {
  return `${getItemDirectory(itemId)}/thumbnail.image`;
}

export function getArchivePath(itemId: string): string {
  return `${getItemDirectory(itemId)}/archive.json`;
}

export function getArchiveImagePath(itemId: string, imageIndex: number): string {
  return `${getItemDirectory(itemId)}/archive-${imageIndex}.image`;
}

export function getUploadPath(itemId: string): string {
  return `${UPLOADS_DIRECTORY}/${itemId}.upload`;
}
