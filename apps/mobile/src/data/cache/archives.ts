import { getArchiveEndpoint, type Archive, type Item } from '@save-search/contract';
import type { Files } from '../../device/files';
import type { ApiClient } from '../api/apiClient';
import { getArchiveImagePath, getArchivePath } from '../storage/filePaths';

type Article = Pick<Item, 'id' | 'articleText'>;

interface StoredArchive extends Archive {
  /** That of the item's `articleText` at the download. The server replaces the text and the archive together. */
  textLength?: number;
}

/** Returns `archive` with the URIs of the images that are on disk, and without the others. */
async function resolveStoredImages(files: Files, itemId: string, archive: Archive): Promise<Archive> {
  const imageUrls: Archive['imageUrls'] = {};
  for (const [imageIndex, name] of Object.keys(archive.imageUrls).entries()) {
    const path = getArchiveImagePath(itemId, imageIndex);
    if (await files.hasFile(path)) {
      imageUrls[name] = files.getUri(path);
    }
  }
  return { markdown: archive.markdown, imageUrls };
}

/** Resolves before the images are on disk. An image that fails is downloaded when the archive is next opened. */
async function downloadArchive(api: ApiClient, files: Files, { id, articleText }: Article): Promise<Archive> {
  const archive = await api.callEndpoint(getArchiveEndpoint, { params: { id } });
  const storedArchive: StoredArchive = { ...archive, textLength: articleText?.length };
  await files.writeText(getArchivePath(id), JSON.stringify(storedArchive));
  void Promise.allSettled(
    Object.values(archive.imageUrls).map((url, imageIndex) =>
      api.downloadFile({ url, path: getArchiveImagePath(id, imageIndex) }),
    ),
  );
  return archive;
}

/** Images are stored by index, so those of a replaced archive would show in the new one. */
async function deleteStoredImages(files: Files, itemId: string, { imageUrls }: Archive): Promise<void> {
  for (const imageIndex of Object.keys(imageUrls).keys()) {
    await files.deletePath(getArchiveImagePath(itemId, imageIndex));
  }
}

/** Reads an article's permanent copy from disk, or from the server if it is missing, replaced or incomplete. */
export async function loadArchive(api: ApiClient, files: Files, item: Article): Promise<Archive> {
  const json = await files.readText(getArchivePath(item.id));
  if (json === null) {
    return downloadArchive(api, files, item);
  }

  const archive: StoredArchive = JSON.parse(json);
  if (archive.textLength && item.articleText && archive.textLength !== item.articleText.length) {
    await deleteStoredImages(files, item.id, archive);
    return downloadArchive(api, files, item);
  }
  const localArchive = await resolveStoredImages(files, item.id, archive);
  const hasAllImages = Object.keys(localArchive.imageUrls).length === Object.keys(archive.imageUrls).length;
  return hasAllImages ? localArchive : downloadArchive(api, files, item).catch(() => localArchive);
}
