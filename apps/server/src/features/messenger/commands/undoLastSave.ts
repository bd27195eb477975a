import { getDisplayTitle } from '@save-search/locales';
import { applyItemEdit } from '../../items/editItem.ts';
import { getMessageTime } from '../inboundMessages.ts';
import { listMessageItems } from '../messageItems.ts';
import { isSentBefore } from '../messageOrder.ts';
import type { PlanContext } from '../messagePlan.ts';
import { sendText } from '../replies.ts';

async function findPreviousMessageId({ transaction, message }: PlanContext): Promise<string | null> {
  const previousMessage = await transaction
    .selectFrom('inboundMessages')
    .select('id')
    .where(isSentBefore(message))
    .where('isReadOnly', '=', false)
    .orderBy('sentAt', 'desc')
    .orderBy('sequenceNumber', 'desc')
    .limit(1)
    .executeTakeFirst();
  return previousMessage?.id ?? null;
}

/** Moves the items that the quoted or else the previous message created to Trash. One that it only repeated stays. */
export async function undoLastSave(context: PlanContext): Promise<void> {
  const { transaction, user, message, now, t } = context;
  const messageId = message.quotedMessageId ?? (await findPreviousMessageId(context));
  const messageItems = await listMessageItems(context, messageId);
  const items = messageItems.filter((item) => item.isCreated);
  const [firstItem] = items;
  if (!firstItem) {
    return sendText(context, t('chat.undo.nothing'));
  }

  const edit = { isDeleted: true, updatedAt: getMessageTime(message).toISOString() };
  for (const item of items) {
    await applyItemEdit(transaction, user, { itemId: item.id, edit }, now);
  }
  const confirmation =
    items.length === 1
      ? t('chat.undo.done', { title: getDisplayTitle(firstItem, t) })
      : t('chat.undo.doneMany', { count: items.length });
  await sendText(context, confirmation);
}
