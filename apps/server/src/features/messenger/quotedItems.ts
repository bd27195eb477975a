import { splitAnnotation } from '@save-search/text';
import { applyItemEdit } from '../items/editItem.ts';
import { getMessageTime } from './inboundMessages.ts';
import { listMessageItems, recordMessageItems } from './messageItems.ts';
import type { PlanContext } from './messagePlan.ts';
import { acknowledgeMessage } from './replies.ts';
import { saveText } from './saveContents.ts';

/** Adds `text` to the notes and tags of the quoted message's items. Without such items, it saves `text`. */
export async function annotateQuotedItems(context: PlanContext, text: string): Promise<void> {
  const { transaction, user, message, now } = context;
  const items = await listMessageItems(context, message.quotedMessageId);
  if (items.length === 0) {
    return saveText(context, text);
  }
  const { note, tagNames } = splitAnnotation(text, message);
  const edit = { appendedNote: note, addedTags: tagNames, updatedAt: getMessageTime(message).toISOString() };
  for (const { id: itemId } of items) {
    await applyItemEdit(transaction, user, { itemId, edit }, now);
    await recordMessageItems(context, [{ itemId }]);
  }
  await acknowledgeMessage(context);
}
