import { randomUUID } from 'node:crypto';
import { MAX_REMINDER_TEXT_LENGTH, UPGRADE_PATH, type NewReminder, type Reminder } from '@save-search/contract';
import { hasPremium } from '../../accounts/plans.ts';
import { selectReminders } from '../../reminders/reminderQueries.ts';
import { createReminder } from '../../reminders/reminders.ts';
import { formatDate } from '../formatDate.ts';
import { listMessageItems } from '../messageItems.ts';
import type { PlanContext } from '../messagePlan.ts';
import { annotateQuotedItems } from '../quotedItems.ts';
import { sendQuotingText, sendReply } from '../replies.ts';

type ReminderSubject = Pick<NewReminder, 'text' | 'itemId'>;

/** The text is kept as it would be without the command: as a note, or in the quoted item's note. */
async function saveWithoutReminder(context: PlanContext, text: string, reason: string): Promise<void> {
  await annotateQuotedItems(context, text);
  const isSaved = (await listMessageItems(context, context.message.id)).length > 0;
  // Never throttled: with only its ✅, the message would seem to have set a reminder.
  await sendQuotingText(context, isSaved ? context.t('reminders.chat.savedAsNote', { reason }) : reason);
}

/** Returns the text and item of the reminder that the quoted message is about, or else that message's first item. */
async function findQuotedSubject(context: PlanContext): Promise<ReminderSubject | undefined> {
  const { transaction, user, message } = context;
  const reminder = await selectReminders(transaction)
    .innerJoin('messageReminders', 'messageReminders.reminderId', 'reminders.id')
    .where('messageId', '=', message.quotedMessageId)
    .where('reminders.ownerId', '=', user.id)
    .executeTakeFirst();
  if (reminder) {
    return { text: reminder.text, itemId: reminder.itemId ?? undefined };
  }
  const [item] = await listMessageItems(context, message.quotedMessageId);
  return item && { itemId: item.id };
}

async function confirmReminder(context: PlanContext, { id: reminderId, itemId, text, dueAt }: Reminder): Promise<void> {
  const { transaction, user, message, t } = context;
  await transaction
    .insertInto('messageReminders')
    .values({ messageId: message.id, reminderId, ownerId: user.id })
    .execute();
  const date = formatDate(new Date(dueAt), user, { dateStyle: 'full', timeStyle: 'short' });
  const confirmation = t('reminders.chat.confirmation', { date, text });
  await sendReply(context, { itemId, reminderId, content: { kind: 'text', text: confirmation } });
}

/** Handles "remind me …". In a reply, the reminder has the subject of the quoted message. */
export async function setReminder(context: PlanContext, commandText: string): Promise<void> {
  const { services, transaction, user, message, now, t } = context;
  if (!hasPremium(user, now)) {
    const url = services.settings.publicUrl + UPGRADE_PATH;
    return saveWithoutReminder(context, commandText, t('reminders.chat.premiumRequired', { url }));
  }

  // "Tomorrow" counts from the time of sending, also when the webhook arrives days later.
  const parseContext = { locale: user.locale, timezone: user.timezone, now: message.sentAt };
  const parsed = services.ai.parseReminder(commandText, parseContext);
  if (parsed.status !== 'parsed') {
    return saveWithoutReminder(context, commandText, t(`reminders.chat.${parsed.status}`));
  }
  if (parsed.text.length > MAX_REMINDER_TEXT_LENGTH) {
    return saveWithoutReminder(context, commandText, t('reminders.chat.tooLong', { limit: MAX_REMINDER_TEXT_LENGTH }));
  }

  const subject = (await findQuotedSubject(context)) ?? { text: commandText };
  const newReminder = {
    id: randomUUID(),
    itemId: subject.itemId,
    text: parsed.text || subject.text,
    dueAt: parsed.dueAt.toISOString(),
  };
  await confirmReminder(context, await createReminder(transaction, user, newReminder, message.sentAt));
}
