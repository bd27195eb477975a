import { MAX_NOTE_LENGTH } from '@save-search/contract';
import { appendNote } from '@save-search/text';
import { sql } from 'kysely';
import { runAsUser, type Transaction } from '../../../database/database.ts';
import type { ItemRow } from '../../../database/tables/items.ts';
import { lockUser } from '../../accounts/users.ts';
import { applyItemEdit } from '../../items/editItem.ts';
import type { StepContext } from '../step.ts';

interface ItemPair {
  shortLink: ItemRow;
  /** The item whose saved URL is the one that `shortLink` leads to. */
  destination: ItemRow;
}

/** Reads the short link again, because the user can have edited it while its page was fetched. */
async function findItemPair(transaction: Transaction, item: ItemRow): Promise<ItemPair | undefined> {
  const items = transaction.selectFrom('items').selectAll();
  const shortLink = await items.where('id', '=', item.id).where('deletedAt', 'is', null).executeTakeFirst();
  const destination = await items
    .where('ownerId', '=', item.ownerId)
    .where('deduplicationKey', '=', item.destinationKey)
    .where('id', '<>', item.id)
    .executeTakeFirst();
  return shortLink && destination && { shortLink, destination };
}

/** Whether one item can hold everything that the user gave to the two. */
function isMergeLossless({ shortLink, destination }: ItemPair): boolean {
  const hasTwoPublicLinks = shortLink.publicSlug !== null && destination.publicSlug !== null;
  const hasTwoChosenTitles = !shortLink.isTitleProvisional && !destination.isTitleProvisional;
  const isNoteTooLong = appendNote(destination.note, shortLink.note).length > MAX_NOTE_LENGTH;
  return !hasTwoPublicLinks && !hasTwoChosenTitles && !isNoteTooLong;
}

/** Copies the tags that the user added or accepted. Each keeps its approval, so no share gains or loses the page. */
async function copyUserTags(transaction: Transaction, { shortLink, destination }: ItemPair): Promise<void> {
  await sql`
    INSERT INTO item_tags (item_id, tag_id, owner_id, source, is_approved, added_at)
    SELECT ${destination.id}, tag_id, owner_id, 'user', is_approved, added_at FROM item_tags
    WHERE item_id = ${shortLink.id} AND (source = 'user' OR is_approved)
    ON CONFLICT (item_id, tag_id) DO UPDATE
      SET source = 'user', is_approved = item_tags.is_approved OR excluded.is_approved
  `.execute(transaction);
}

/** A row with the item's ID in its primary key is copied, because `destination` can have the same one. */
async function moveReferences(transaction: Transaction, { shortLink, destination }: ItemPair): Promise<void> {
  for (const table of ['reminders', 'outboundMessages', 'pageCaptures'] as const) {
    await transaction.updateTable(table).set({ itemId: destination.id }).where('itemId', '=', shortLink.id).execute();
  }
  await sql`
    INSERT INTO team_items (tag_id, team_id, item_id, owner_id)
    SELECT tag_id, team_id, ${destination.id}, owner_id FROM team_items WHERE item_id = ${shortLink.id}
    ON CONFLICT DO NOTHING
  `.execute(transaction);
  // `is_created` is not copied, so `/undo` does not move `destination` to Trash.
  await sql`
    INSERT INTO message_items (message_id, item_id, owner_id)
    SELECT message_id, ${destination.id}, owner_id FROM message_items WHERE item_id = ${shortLink.id}
    ON CONFLICT DO NOTHING
  `.execute(transaction);
}

async function mergeItems(transaction: Transaction, { services, user }: StepContext, pair: ItemPair): Promise<void> {
  const { shortLink, destination } = pair;
  const edit = {
    title: shortLink.isTitleProvisional ? undefined : shortLink.title,
    appendedNote: shortLink.note,
    isDeleted: false,
  };
  await copyUserTags(transaction, pair);
  await moveReferences(transaction, pair);
  // The deletion frees the short link's quota and its unique slug.
  await transaction.deleteFrom('items').where('id', '=', shortLink.id).execute();
  await applyItemEdit(transaction, user, { itemId: destination.id, edit }, services.clock.getNow());
  await transaction
    .updateTable('items')
    .set({ publicSlug: destination.publicSlug ?? shortLink.publicSlug })
    .where('id', '=', destination.id)
    .execute();
}

/**
 * If the item is a short link to a URL that its owner has also saved, moves its note, tags, reminders and shares to
 * that item, deletes it and returns true. An imported link is kept: unrelated dead links often redirect to one page.
 */
export async function mergeIntoDestination(context: StepContext): Promise<boolean> {
  const { services, item } = context;
  if (!item.destinationKey || item.source === 'import') {
    return false;
  }
  return runAsUser(services.database, item.ownerId, async (transaction) => {
    await lockUser(transaction, item.ownerId);
    const pair = await findItemPair(transaction, item);
    if (!pair || !isMergeLossless(pair)) {
      return false;
    }
    await mergeItems(transaction, context, pair);
    return true;
  });
}
