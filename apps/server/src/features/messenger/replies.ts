import { randomUUID } from 'node:crypto';
import type { MessengerIdentity } from '../../adapters/messenger/messengerGateway.ts';
import { MINUTE_MS } from '../../clock.ts';
import type { Transaction } from '../../database/database.ts';
import { consumeRateLimit, type RateLimit } from '../../database/rateLimits.ts';
import { enqueueOutboundMessages, type OutboundDraft } from '../notifications/outboundMessages.ts';

/** WhatsApp bills each text, and one album can cause the same text many times. */
const REPEATED_TEXT_LIMIT: RateLimit = { name: 'repeated-reply', maxCount: 1, windowMs: MINUTE_MS };

/** The inbound message that a reply answers. The reply is sent after `transaction` commits. */
export interface ReplyTarget {
  transaction: Transaction;
  recipient: { ownerId: string } | { unlinkedRecipient: MessengerIdentity };
  message: { id: string };
  now: Date;
}

export function sendReply(
  { transaction, recipient, now }: ReplyTarget,
  reply: Omit<OutboundDraft, 'id'>,
): Promise<void> {
  return enqueueOutboundMessages(transaction, [{ id: randomUUID(), ...recipient, ...reply }], now);
}

export function sendText(target: ReplyTarget, text: string): Promise<void> {
  return sendReply(target, { content: { kind: 'text', text } });
}

/** Quotes the inbound message. A reply to the text applies to the item `itemId`. */
export function sendQuotingText(target: ReplyTarget, text: string, itemId?: string): Promise<void> {
  return sendReply(target, { content: { kind: 'text', text }, quotedMessageId: target.message.id, itemId });
}

function sendReaction(target: ReplyTarget, emoji: '✅' | '❌'): Promise<void> {
  return sendReply(target, { content: { kind: 'reaction', messageId: target.message.id, emoji } });
}

export function acknowledgeMessage(target: ReplyTarget): Promise<void> {
  return sendReaction(target, '✅');
}

/** Like `sendQuotingText`, but returns false and sends nothing if the sender got that text in the last minute. */
export async function sendThrottledText(target: ReplyTarget, text: string, itemId?: string): Promise<boolean> {
  const { transaction, recipient, now } = target;
  const isAllowed = await consumeRateLimit(transaction, REPEATED_TEXT_LIMIT, JSON.stringify([recipient, text]), now);
  if (isAllowed) {
    await sendQuotingText(target, text, itemId);
  }
  return isAllowed;
}

export async function refuseMessage(target: ReplyTarget, reason: string): Promise<void> {
  if (!(await sendThrottledText(target, reason))) {
    await sendReaction(target, '❌');
  }
}
