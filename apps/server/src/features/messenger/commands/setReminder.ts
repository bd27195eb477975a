import { randomUUID } from 'node:crypto';
import { MAX_REMINDER_TEXT_LENGTH, UPGRADE_PATH, type NewReminder } from '@save-search/contract';
import { hasPremium } from '../../accounts/plans.ts';
import { createReminder } from '../../reminders/reminders.ts';
import { formatDate } from '../formatDate.ts';
import { listMessageItems } from '../messageItems.ts';
import type { PlanContext } from '../messagePlan.ts';
import { annotateQuotedItems } from '../quotedItems.ts';
import { sendQuotingText, sendReply } from '../replies.ts';

/** The text is kept as it would be without the command: as a note, or in the quoted item's note. */
async function saveWithoutReminder(context: PlanContext, text: string, reason: string): Promise<void> {
  await annotateQuotedItems(context, text);
  const isSaved = (await listMessageItems(context, context.message.id)).length > 0;
  // Never throttled: with only its ✅, the message would seem to have set a reminder.
  await sendQuotingText(context, isSaved ? context.t('reminders.chat.savedAsNote', { reason }) : reason);
}

async function confirmReminder(context: PlanContext, draft: Omit<NewReminder, 'id'>): Promise<void> {
  const { transaction, user, message, t } = context;
  const { text, dueAt, itemId } = await createReminder(
    transaction,
    user,
    { id: randomUUID(), ...draft },
    message.sentAt,
  );
  const date = formatDate(new Date(dueAt), user, { dateStyle: 'full', timeStyle: 'short' });
  await sendReply(context, {
    itemId,
    content: { kind: 'text', text: t('reminders.chat.confirmation', { date, text }) },
  });
}

/** Handles "remind me …". In a reply, the reminder is about the quoted message's first item. */
export async function setReminder(context: PlanContext, commandText: string): Promise<void> {
  const { services, user, message, now, t } = context;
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

  const [item] = await listMessageItems(context, message.quotedMessageId);
  const defaultText = item ? undefined : commandText;
  await confirmReminder(context, {
    itemId: item?.id,
    text: parsed.text || defaultText,
    dueAt: parsed.dueAt.toISOString(),
  });
}
