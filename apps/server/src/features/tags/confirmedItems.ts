import type { Tag } from '@save-search/contract';
import { sql } from 'kysely';
import type { Transaction } from '../../database/database.ts';
import { ApiError } from '../../http/apiError.ts';

/** Throws `conflict` if more items would become visible than the user confirmed, as after a concurrent AI match. */
export function assertItemCountConfirmed(itemCount: number, confirmedItemCount: number): void {
  if (itemCount > confirmedItemCount) {
    throw new ApiError(
      'conflict',
      `${itemCount} items would become visible; confirmedItemCount is ${confirmedItemCount}`,
    );
  }
}

/**
 * Call this before a private tag gets viewers. It approves exactly the items that the user confirmed, which are those
 * outside Trash. A tag that is already shared keeps its pending items.
 */
export async function approveConfirmedItems(transaction: Transaction, tag: Tag): Promise<void> {
  if (tag.shares.length > 0) {
    return;
  }
  await sql`
    UPDATE item_tags SET is_approved = items.deleted_at IS NULL
    FROM items
    WHERE items.id = item_id AND tag_id = ${tag.id} AND is_approved <> (items.deleted_at IS NULL)
  `.execute(transaction);
}
