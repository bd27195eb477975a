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
 * Call this before `tag` gets new viewers. The user confirmed no item in Trash, so those lose their approval. A private
 * tag's other items are approved, and a shared tag keeps its pending items.
 */
export async function approveConfirmedItems(transaction: Transaction, tag: Tag): Promise<void> {
  const isPrivate = tag.shares.length === 0;
  const isConfirmed = sql`(items.deleted_at IS NULL AND (is_approved OR ${isPrivate}))`;
  await sql`
    UPDATE item_tags SET is_approved = ${isConfirmed}
    FROM items
    WHERE items.id = item_id AND tag_id = ${tag.id} AND is_approved <> ${isConfirmed}
  `.execute(transaction);
}
