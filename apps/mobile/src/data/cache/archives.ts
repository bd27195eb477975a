import { getArchiveEndpoint, type Archive } from '@save-search/contract';
import type { Files } from '../../device/files';
import type { ApiClient } from '../api/apiClient';
import { getArchiveImagePath, getArchivePath } from '../storage/filePaths';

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
async function downloadArchive(api: ApiClient, files: Files, itemId: string): Promise<Archive> {
  const archive = await api.callEndpoint(getArchiveEndpoint, { params: { id: itemId } });
  await files.writeText(getArchivePath(itemId), JSON.stringify(archive));
  void Promise.allSettled(
    Object.values(archive.imageUrls).map((url, imageIndex) =>
      api.downloadFile({ url, path: getArchiveImagePath(itemId, imageIndex) }),
    ),
  );
  return archive;
}

/** Reads an article's permanent copy from disk, or else from the server. */
export async function loadArchive(api: ApiClient, files: Files, itemId: string): Promise<Archive> {
  const json = await files.readText(getArchivePath(itemId));
  if (json === null) {
    return downloadArchive(api, files, itemId);
  }

  const archive: Archive = JSON.parse(json);
  const localArchive = await resolveStoredImages(files, itemId, archive);
  const hasAllImages = Object.keys(localArchive.imageUrls).length === Object.keys(archive.imageUrls).length;
  return hasAllImages ? localArchive : downloadArchive(api, files, itemId).catch(() => localArchive);
}
