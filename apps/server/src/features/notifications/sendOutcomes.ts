import { idSchema } from '@save-search/contract';
import { z } from 'zod';
import type { DeliveryFailure, MessengerFailure } from '../../adapters/messenger/messengerGateway.ts';
import { SECOND_MS } from '../../clock.ts';
import { toJson, type Database, type Transaction } from '../../database/database.ts';
import type { OutboundMessageRow } from '../../database/tables/notifications.ts';
import { enqueueJobs } from '../../jobs/jobs.ts';
import type { Services } from '../../services.ts';
import { getSendPriority, sendMessageJob, type SendPayload } from './outboundMessages.ts';
import { enqueuePushes } from './sendPush.ts';

const MAX_ATTEMPT_COUNT = 6;
/** Gives delays of 1, 4, 16, 64 and 256 seconds. */
const BACKOFF_BASE = 4;

/**
 * An outcome applies only while its attempt is the message's current one. WhatsApp can report one failure in both the
 * response and a webhook, and that webhook can arrive before the response.
 */
type SendAttempt = Pick<SendPayload, 'outboundId' | 'attempt'>;

const referencePartsSchema = z.tuple([idSchema, z.coerce.number().pipe(z.int32())]);

export function formatReference({ outboundId, attempt }: SendAttempt): string {
  return `${outboundId}:${attempt}`;
}

function lockMessage(transaction: Transaction, sendAttempt: SendAttempt): Promise<OutboundMessageRow | undefined> {
  return transaction
    .selectFrom('outboundMessages')
    .selectAll()
    .where('id', '=', sendAttempt.outboundId)
    .where('attempt', '=', sendAttempt.attempt)
    .where('status', '<>', 'failed')
    .forUpdate()
    .executeTakeFirst();
}

async function setStatus(
  transaction: Transaction,
  message: OutboundMessageRow,
  status: 'sent' | 'failed',
): Promise<void> {
  await transaction.updateTable('outboundMessages').set({ status }).where('id', '=', message.id).execute();
  if (message.pushMessage) {
    await transaction.updateTable('notifications').set({ status }).where('id', '=', message.id).execute();
  }
}

/** Lets a reply that quotes `messageId` find the item and the reminder of `message`. */
async function recordSubjects(transaction: Transaction, message: OutboundMessageRow, messageId: string): Promise<void> {
  const { ownerId, itemId, reminderId } = message;
  if (ownerId && itemId) {
    await transaction
      .insertInto('messageItems')
      .values({ messageId, itemId, ownerId })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
  if (ownerId && reminderId) {
    await transaction
      .insertInto('messageReminders')
      .values({ messageId, reminderId, ownerId })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
}

export async function recordAcceptance(database: Database, sendAttempt: SendAttempt, messageId: string): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    const message = await lockMessage(transaction, sendAttempt);
    if (!message) {
      return;
    }
    await setStatus(transaction, message, 'sent');
    await recordSubjects(transaction, message, messageId);
  });
}

async function enqueueNextAttempt(transaction: Transaction, message: OutboundMessageRow, delayMs = 0): Promise<void> {
  const attempt = message.attempt + 1;
  await transaction
    .updateTable('outboundMessages')
    .set({ status: 'queued', attempt })
    .where('id', '=', message.id)
    .execute();
  const payload = { outboundId: message.id, attempt, passedLimitCount: 0 };
  await enqueueJobs(transaction, sendMessageJob, [{ payload, priority: getSendPriority(message), delayMs }]);
}

async function applyFailure(
  transaction: Transaction,
  message: OutboundMessageRow,
  { kind }: MessengerFailure,
): Promise<void> {
  if (kind === 'transient' && message.attempt < MAX_ATTEMPT_COUNT) {
    return enqueueNextAttempt(transaction, message, BACKOFF_BASE ** (message.attempt - 1) * SECOND_MS);
  }
  if ((kind === 'window_closed' || kind === 'invalid_request') && message.fallbackContent) {
    await transaction
      .updateTable('outboundMessages')
      .set({ content: toJson(message.fallbackContent), fallbackContent: null })
      .where('id', '=', message.id)
      .execute();
    return enqueueNextAttempt(transaction, message);
  }
  await setStatus(transaction, message, 'failed');
  if (message.pushMessage) {
    await enqueuePushes(transaction, message);
  }
}

/** Retries the message, sends its fallback content, or marks it as failed and sends its push. */
export async function recordFailure(
  { database, logger }: Services,
  { outboundId, attempt }: SendAttempt,
  { error, ...failure }: MessengerFailure & { error?: unknown },
): Promise<void> {
  const level = failure.kind === 'configuration' || failure.kind === 'invalid_request' ? 'error' : 'warn';
  logger[level]({ error, outbound: { id: outboundId, attempt, ...failure } }, 'WhatsApp message failed');
  await database.transaction().execute(async (transaction) => {
    const message = await lockMessage(transaction, { outboundId, attempt });
    if (message) {
      await applyFailure(transaction, message, failure);
    }
  });
}

/** Ignores a failure whose `reference` does not come from `formatReference`. */
export async function recordDeliveryFailure(
  services: Services,
  { reference, ...failure }: DeliveryFailure,
): Promise<void> {
  const referenceParts = referencePartsSchema.safeParse(reference.split(':')).data;
  if (referenceParts) {
    const [outboundId, attempt] = referenceParts;
    await recordFailure(services, { outboundId, attempt }, failure);
  }
}
