import { getTagKey, type Tag } from '@save-search/contract';
import { sql } from 'kysely';
import type { Transaction } from '../../database/database.ts';

const keepLatestRemoval = sql`
  ON CONFLICT (item_id, name_key) DO UPDATE SET removed_at = greatest(tag_removals.removed_at, excluded.removed_at)`;

/** Makes each removal of `oldName` from an item also keep `newName` off that item. */
export async function copyTagRemovals(
  transaction: Transaction,
  ownerId: string,
  { oldName, newName }: { oldName: string; newName: string },
): Promise<void> {
  await sql`
    INSERT INTO tag_removals (item_id, name_key, owner_id, removed_at)
    SELECT item_id, ${getTagKey(newName)}, owner_id, removed_at FROM tag_removals
    WHERE owner_id = ${ownerId} AND name_key = ${getTagKey(oldName)}
    ${keepLatestRemoval}
  `.execute(transaction);
}

/** Records a removal of each name that `tag` has had from its items, so that AI does not add it to them again. */
export async function recordTagRemovals(transaction: Transaction, tag: Tag, now: Date): Promise<void> {
  await sql`
    INSERT INTO tag_removals (item_id, name_key, owner_id, removed_at)
    SELECT DISTINCT item_id, unnest(former_name_keys || name_key), tags.owner_id, ${now}::timestamptz
    FROM item_tags JOIN tags ON tags.id = tag_id
    WHERE tag_id = ${tag.id}
    ${keepLatestRemoval}
  `.execute(transaction);
}
