import { getItemDirectoryKey } from '../../adapters/storage/mediaStore.ts';
import type { Database } from '../../database/database.ts';
import type { ItemRow } from '../../database/tables/items.ts';
import type { Services } from '../../services.ts';
import type { ItemJobPayload } from '../items/itemJobs.ts';
import { throwStorageError } from './processingError.ts';
import type { StepContext, StepResult } from './step.ts';

export const ORIGINAL_FILE_NAME = 'original';
export const ARCHIVE_FILE_NAME = 'archive.md';
const THUMBNAIL_WIDTH_PX = 720;

export function getItemFileKey(item: Pick<ItemRow, 'id' | 'ownerId'>, fileName: string): string {
  return `${getItemDirectoryKey(item.ownerId, item.id)}/${fileName}`;
}

export function getOriginalPath({ services, item }: StepContext): string {
  return services.mediaStore.getPath(getItemFileKey(item, ORIGINAL_FILE_NAME));
}

export function readOriginal({ services, item }: StepContext): Promise<Buffer> {
  return services.mediaStore.readFile(getItemFileKey(item, ORIGINAL_FILE_NAME)).catch(throwStorageError);
}

export async function findPendingFile({ services, item }: StepContext): Promise<Buffer | undefined> {
  const row = await services.database
    .selectFrom('pendingFiles')
    .select('content')
    .where('itemId', '=', item.id)
    .executeTakeFirst();
  return row?.content;
}

export async function deletePendingFile(database: Database, itemId: string): Promise<void> {
  await database.deleteFrom('pendingFiles').where('itemId', '=', itemId).execute();
}

/** Returns the file's key. */
export async function writeItemFile(
  { services, item }: StepContext,
  fileName: string,
  content: Buffer | string,
): Promise<string> {
  const key = getItemFileKey(item, fileName);
  await services.mediaStore.writeFile(key, content).catch(throwStorageError);
  return key;
}

export async function writeThumbnail(context: StepContext, image: Buffer): Promise<StepResult> {
  const { jpeg, aspectRatio } = await context.services.extractor.resizeImage(image, THUMBNAIL_WIDTH_PX);
  return { thumbnailKey: await writeItemFile(context, 'thumbnail.jpg', jpeg), aspectRatio };
}

/** A purge deletes rows and then files, and so misses a file that a running step writes after that. */
export async function deleteOrphanedFiles(
  { database, mediaStore }: Services,
  { ownerId, itemId }: ItemJobPayload,
): Promise<void> {
  const owner = await database
    .selectFrom('users')
    .leftJoin('items', (join) => join.onRef('items.ownerId', '=', 'users.id').on('items.id', '=', itemId))
    .select('items.id as itemId')
    .where('users.id', '=', ownerId)
    .executeTakeFirst();
  if (!owner) {
    await mediaStore.deleteFiles(ownerId);
  } else if (owner.itemId === null) {
    await mediaStore.deleteFiles(getItemDirectoryKey(ownerId, itemId));
  }
}
