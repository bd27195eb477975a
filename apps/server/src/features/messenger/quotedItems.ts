import { splitAnnotation } from '@save-search/text';
import { isItemOwnedBy } from '../../database/database.ts';
import type { ItemRow } from '../../database/tables/items.ts';
import { applyItemEdit } from '../items/editItem.ts';
import type { PlanContext } from './messagePlan.ts';
import { acknowledgeMessage } from './replies.ts';
import { recordMessageItems, saveText } from './saveContents.ts';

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

/** Adds `text` to the notes and tags of the quoted message's items. Without such items, it saves `text`. */
export async function annotateQuotedItems(context: PlanContext, text: string): Promise<void> {
  const { transaction, user, message, now } = context;
  const items = await listMessageItems(context, message.quotedMessageId);
  if (items.length === 0) {
    return saveText(context, text);
  }
  const { note, tagNames } = splitAnnotation(text, message);
  for (const { id: itemId } of items) {
    await applyItemEdit(transaction, user, { itemId, edit: { appendedNote: note, addedTags: tagNames } }, now);
    await recordMessageItems(context, [{ itemId }]);
  }
  await acknowledgeMessage(context);
}
