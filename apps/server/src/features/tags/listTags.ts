import type { Tag } from '@save-search/contract';
import { sql } from 'kysely';
import { runAsUser } from '../../database/database.ts';
import type { User } from '../../database/tables/accounts.ts';
import type { Services } from '../../services.ts';

/** `itemCount` leaves out the items in Trash. */
export function listTags({ database }: Services, user: User): Promise<Tag[]> {
  return runAsUser(database, user.id, (transaction) =>
    transaction
      .selectFrom('tags')
      .leftJoin('itemTags', 'itemTags.tagId', 'tags.id')
      .leftJoin('items', (join) => join.onRef('items.id', '=', 'itemTags.itemId').on('items.deletedAt', 'is', null))
      .select(['tags.id', 'tags.name', 'tags.auto', sql<number>`count(items.id)::integer`.as('itemCount')])
      .where('tags.ownerId', '=', user.id)
      .groupBy('tags.id')
      .orderBy('itemCount', 'desc')
      .orderBy('tags.nameKey')
      .execute(),
  );
}
