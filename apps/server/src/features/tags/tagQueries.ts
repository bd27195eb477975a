import type { Tag, TagShare } from '@save-search/contract';
import { sql, type SelectQueryBuilder } from 'kysely';
import { runAsUser, type Transaction } from '../../database/database.ts';
import type { User } from '../../database/tables/accounts.ts';
import type { Tables } from '../../database/tables/index.ts';
import { ApiError } from '../../http/apiError.ts';
import type { Services } from '../../services.ts';

const shareList = sql<TagShare[]>`(
  SELECT coalesce(json_agg(
    json_strip_nulls(json_build_object('id', id, 'mode', mode, 'slug', slug, 'email', email, 'teamId', team_id))
    ORDER BY created_at, email
  ), '[]')
  FROM tag_shares WHERE tag_id = tags.id
)`;

const pendingItemCount = sql<number>`
  CASE WHEN EXISTS (SELECT FROM tag_shares WHERE tag_id = tags.id)
    THEN count(items.id) FILTER (WHERE NOT item_tags.is_approved)::integer
    ELSE 0
  END`;

function selectTags(transaction: Transaction): SelectQueryBuilder<Tables, 'tags', Tag> {
  return transaction
    .selectFrom('tags')
    .leftJoin('itemTags', 'itemTags.tagId', 'tags.id')
    .leftJoin('items', (join) => join.onRef('items.id', '=', 'itemTags.itemId').on('items.deletedAt', 'is', null))
    .select([
      'tags.id',
      'tags.name',
      'tags.auto',
      sql<number>`count(items.id)::integer`.as('itemCount'),
      pendingItemCount.as('pendingItemCount'),
      shareList.as('shares'),
      sql<boolean>`EXISTS (SELECT FROM automations WHERE trigger_tag_id = tags.id)`.as('hasAutomation'),
    ])
    .groupBy('tags.id');
}

export function listTags({ database }: Services, user: User): Promise<Tag[]> {
  return runAsUser(database, user.id, (transaction) =>
    selectTags(transaction)
      .where('tags.ownerId', '=', user.id)
      .orderBy('itemCount', 'desc')
      .orderBy('tags.nameKey')
      .execute(),
  );
}

/** `transaction` comes from `runAsUser`, which limits the query to that user's tags. */
export function readTag(transaction: Transaction, tagId: string): Promise<Tag> {
  return selectTags(transaction)
    .where('tags.id', '=', tagId)
    .executeTakeFirstOrThrow(() => new ApiError('not_found', `Tag ${tagId} does not exist`));
}

/** Newest first, without the items in Trash. */
export async function listTaggedItemIds(transaction: Transaction, tagId: string): Promise<string[]> {
  const items = await transaction
    .selectFrom('itemTags')
    .innerJoin('items', 'items.id', 'itemTags.itemId')
    .select('items.id')
    .where('tagId', '=', tagId)
    .where('deletedAt', 'is', null)
    .orderBy('createdAt', 'desc')
    .execute();
  return items.map((item) => item.id);
}
