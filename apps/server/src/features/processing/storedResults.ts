import type { Archive, WordBox } from '@save-search/contract';
import { runAsUser } from '../../database/database.ts';
import type { User } from '../../database/tables/accounts.ts';
import { ApiError } from '../../http/apiError.ts';
import type { Services } from '../../services.ts';
import { ItemNotFoundError } from '../items/itemQueries.ts';
import { createMediaUrl } from '../items/mediaUrls.ts';
import { getItemFileKey } from './itemFiles.ts';
import { findArchiveImageNames } from './links/archives.ts';

export function getWordBoxes({ database }: Services, user: User, itemId: string): Promise<{ wordBoxes: WordBox[] }> {
  return runAsUser(database, user.id, (transaction) =>
    transaction
      .selectFrom('items')
      .select('wordBoxes')
      .where('id', '=', itemId)
      .executeTakeFirstOrThrow(() => new ItemNotFoundError(itemId)),
  );
}

/** An archive stays readable after premium lapses, so the plan is not checked. */
export async function getArchive(services: Services, user: User, itemId: string): Promise<Archive> {
  const item = await runAsUser(services.database, user.id, (transaction) =>
    transaction
      .selectFrom('items')
      .select(['id', 'ownerId', 'archiveKey'])
      .where('id', '=', itemId)
      .executeTakeFirstOrThrow(() => new ItemNotFoundError(itemId)),
  );
  if (!item.archiveKey) {
    throw new ApiError('not_found', `Item ${itemId} has no archive`);
  }

  const markdown = (await services.mediaStore.readFile(item.archiveKey)).toString();
  const imageUrls = findArchiveImageNames(markdown).map((name) => [
    name,
    createMediaUrl(services, { key: getItemFileKey(item, name), mimeType: 'image/jpeg' }),
  ]);
  return { markdown, imageUrls: Object.fromEntries(imageUrls) };
}
