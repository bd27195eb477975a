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

/** Excluding the few items in Trash is less work than joining all the others. */
const itemCounts = sql<{ itemCount: number; unapprovedCount: number }>`(
  SELECT count(*)::integer AS item_count, count(*) FILTER (WHERE NOT is_approved)::integer AS unapproved_count
  FROM item_tags
  WHERE tag_id = tags.id AND owner_id = tags.owner_id
    AND item_id NOT IN (SELECT id FROM items WHERE owner_id = get_user_id() AND deleted_at IS NOT NULL)
)`;

const pendingItemCount = sql<number>`
  CASE WHEN EXISTS (SELECT FROM tag_shares WHERE tag_id = tags.id) THEN unapproved_count ELSE 0 END`;

function selectTags(transaction: Transaction): SelectQueryBuilder<Tables, 'tags', Tag> {
  return transaction
    .selectFrom('tags')
    .crossJoinLateral(itemCounts.as('itemCounts'))
    .select([
      'tags.id',
      'tags.name',
      'tags.auto',
      'itemCount',
      pendingItemCount.as('pendingItemCount'),
      shareList.as('shares'),
      sql<boolean>`EXISTS (SELECT FROM automations WHERE trigger_tag_id = tags.id)`.as('hasAutomation'),
    ]);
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
