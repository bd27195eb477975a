import { getTagKey } from '@save-search/contract';
import { sql } from 'kysely';
import { isAnyOf, toJson, type Transaction } from '../../database/database.ts';

export interface TagAddition {
  itemId: string;
  /** Valid for `tagNameSchema`. */
  name: string;
  origin: 'user' | 'import' | 'ai';
  addedAt: Date;
}

interface TagRemoval {
  itemId: string;
  names: string[];
  removedAt: Date;
}

/**
 * Creates missing tags and attaches them. A user's addition loses to a later removal, and an AI addition to any
 * removal. Only a user's addition is approved for shares. The caller has called `lockUser`, and reindexes the items.
 */
export async function addItemTags(transaction: Transaction, ownerId: string, additions: TagAddition[]): Promise<void> {
  if (additions.length === 0) {
    return;
  }
  const rows = additions.map(({ itemId, name, origin, addedAt }) => ({
    item_id: itemId,
    name,
    name_key: getTagKey(name),
    origin,
    added_at: addedAt,
  }));
  const acceptedAdditions = sql`(
    SELECT * FROM jsonb_to_recordset(${toJson(rows)})
      AS addition (item_id uuid, name text, name_key text, origin text, added_at timestamptz)
    WHERE NOT EXISTS (
      SELECT FROM tag_removals AS removal
      WHERE removal.item_id = addition.item_id AND removal.name_key = addition.name_key
        AND (addition.origin = 'ai' OR removal.removed_at > addition.added_at)
    )
  )`;

  await sql`
    INSERT INTO tags (owner_id, name, name_key, auto)
    SELECT ${ownerId}, name, name_key, origin = 'ai' FROM ${acceptedAdditions} AS addition
    ON CONFLICT (owner_id, name_key) DO NOTHING
  `.execute(transaction);

  await sql`
    INSERT INTO item_tags (item_id, tag_id, owner_id, source, is_approved, added_at)
    SELECT DISTINCT ON (item_id, tags.id)
      item_id, tags.id, tags.owner_id, CASE origin WHEN 'ai' THEN 'ai' ELSE 'user' END, origin = 'user', added_at
    FROM ${acceptedAdditions} AS addition
    JOIN tags ON tags.owner_id = ${ownerId} AND tags.name_key = addition.name_key
    ON CONFLICT (item_id, tag_id) DO UPDATE
      SET source = 'user', is_approved = true, added_at = excluded.added_at
      WHERE excluded.is_approved AND (item_tags.source = 'ai' OR item_tags.added_at <= excluded.added_at)
  `.execute(transaction);
}

/** Applies a user's removal, which loses only to that user's later addition. The caller reindexes the item. */
export async function removeItemTags(
  transaction: Transaction,
  ownerId: string,
  { itemId, names, removedAt }: TagRemoval,
): Promise<void> {
  const nameKeys = [...new Set(names.map(getTagKey))];
  if (nameKeys.length === 0) {
    return;
  }
  await transaction
    .insertInto('tagRemovals')
    .values(nameKeys.map((nameKey) => ({ itemId, nameKey, ownerId, removedAt })))
    .onConflict((conflict) =>
      conflict.columns(['itemId', 'nameKey']).doUpdateSet({ removedAt }).where('tagRemovals.removedAt', '<', removedAt),
    )
    .execute();
  await transaction
    .deleteFrom('itemTags')
    .using('tags')
    .whereRef('tags.id', '=', 'itemTags.tagId')
    .where('itemTags.itemId', '=', itemId)
    .where(isAnyOf('tags.nameKey', nameKeys))
    .where((builder) => builder('itemTags.source', '=', 'ai').or('itemTags.addedAt', '<=', removedAt))
    .execute();
}
