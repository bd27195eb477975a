import { getArchiveEndpoint, type Archive, type ItemSummary } from '@save-search/contract';
import type { Files } from '../../device/files';
import type { ApiClient } from '../api/apiClient';
import { getArchiveImagePath, getArchivePath } from '../storage/filePaths';

type ItemVersion = Pick<ItemSummary, 'id' | 'updatedAt'>;

interface StoredArchive extends Archive {
  /** The item's `updatedAt` at the download. */
  itemUpdatedAt?: string;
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
async function downloadArchive(api: ApiClient, files: Files, { id, updatedAt }: ItemVersion): Promise<Archive> {
  const archive = await api.callEndpoint(getArchiveEndpoint, { params: { id } });
  const storedArchive: StoredArchive = { ...archive, itemUpdatedAt: updatedAt };
  await files.writeText(getArchivePath(id), JSON.stringify(storedArchive));
  void Promise.allSettled(
    Object.values(archive.imageUrls).map((url, imageIndex) =>
      api.downloadFile({ url, path: getArchiveImagePath(id, imageIndex) }),
    ),
  );
  return archive;
}

/** Reads an article's permanent copy from disk. If that is incomplete or older than `item`, it tries the server first. */
export async function loadArchive(api: ApiClient, files: Files, item: ItemVersion): Promise<Archive> {
  const json = await files.readText(getArchivePath(item.id));
  if (json === null) {
    return downloadArchive(api, files, item);
  }

  const archive: StoredArchive = JSON.parse(json);
  const localArchive = await resolveStoredImages(files, item.id, archive);
  const hasAllImages = Object.keys(localArchive.imageUrls).length === Object.keys(archive.imageUrls).length;
  const isCurrent = hasAllImages && archive.itemUpdatedAt === item.updatedAt;
  return isCurrent ? localArchive : downloadArchive(api, files, item).catch(() => localArchive);
}
