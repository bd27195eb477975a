import { isItemOwnedBy } from '../../database/database.ts';
import type { ItemRow } from '../../database/tables/items.ts';
import type { PlanContext } from './messagePlan.ts';

type MessageItem = Pick<ItemRow, 'id' | 'type' | 'title'> & { isCreated: boolean };

/** Returns the user's items, outside Trash, that the WhatsApp message `messageId` is about. */
export function listMessageItems({ transaction, user }: PlanContext, messageId: string | null): Promise<MessageItem[]> {
  return transaction
    .selectFrom('messageItems')
    .innerJoin('items', 'items.id', 'messageItems.itemId')
    .select(['id', 'type', 'title', 'isCreated'])
    .where('messageId', '=', messageId)
    .where(isItemOwnedBy(user.id))
    .where('deletedAt', 'is', null)
    .execute();
}

/** Lets a later reply or `/undo` find the items of the message. `items` is not empty. */
export async function recordMessageItems(
  { transaction, user, message }: PlanContext,
  items: { itemId: string; isCreated?: boolean }[],
): Promise<void> {
  await transaction
    .insertInto('messageItems')
    .values(items.map((item) => ({ ...item, messageId: message.id, ownerId: user.id })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
