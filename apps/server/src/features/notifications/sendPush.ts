import { idSchema } from '@save-search/contract';
import { z } from 'zod';
import type { PushResult } from '../../adapters/push/pushSender.ts';
import { MINUTE_MS } from '../../clock.ts';
import type { Transaction } from '../../database/database.ts';
import type { OutboundMessageRow } from '../../database/tables/notifications.ts';
import { enqueueJobs, type JobType } from '../../jobs/jobs.ts';
import type { Services } from '../../services.ts';

const MAX_ATTEMPT_COUNT = 5;

const payloadSchema = z.object({ outboundId: idSchema, sessionId: idSchema, attempt: z.int() });
type PushPayload = z.infer<typeof payloadSchema>;

export const sendPushJob: JobType<PushPayload> = { name: 'send_push', queue: 'outbound', payloadSchema };

/** Each device has its own job, so that a retry for one does not notify the others again. */
export async function enqueuePushes(transaction: Transaction, message: OutboundMessageRow): Promise<void> {
  const devices = await transaction
    .selectFrom('pushDevices')
    .select('sessionId')
    .where('ownerId', '=', message.ownerId)
    .execute();
  const requests = devices.map(({ sessionId }) => ({ payload: { outboundId: message.id, sessionId, attempt: 1 } }));
  await enqueueJobs(transaction, sendPushJob, requests);
}

async function handlePushFailure(services: Services, payload: PushPayload, result: PushResult): Promise<void> {
  const { database, clock, logger } = services;
  const { outboundId, sessionId, attempt } = payload;
  const level = result.outcome === 'rejected' ? 'error' : 'warn';
  logger[level]({ push: { outboundId, attempt, ...result } }, 'Push failed');

  if (result.outcome === 'unregistered') {
    await database
      .deleteFrom('pushDevices')
      .where('sessionId', '=', sessionId)
      .where('registeredAt', '<=', result.unregisteredAt ?? clock.getNow())
      .execute();
  }
  if (result.outcome === 'unavailable' && attempt < MAX_ATTEMPT_COUNT) {
    const delayMs = Math.max(result.retryAfterMs ?? 0, attempt * MINUTE_MS);
    await enqueueJobs(database, sendPushJob, [{ payload: { ...payload, attempt: attempt + 1 }, delayMs }]);
  }
}

export async function sendPush(services: Services, payload: PushPayload): Promise<void> {
  const row = await services.database
    .selectFrom('outboundMessages')
    .innerJoin('pushDevices', 'pushDevices.ownerId', 'outboundMessages.ownerId')
    .select(['pushMessage', 'device'])
    .where('id', '=', payload.outboundId)
    .where('sessionId', '=', payload.sessionId)
    .executeTakeFirst();
  if (!row?.pushMessage) {
    return;
  }
  const result = await services.push.sendPush(row.device, row.pushMessage).catch((error: unknown): PushResult => {
    services.logger.warn({ error }, 'Push request failed');
    return { outcome: 'unavailable', reason: 'RequestFailed' };
  });
  if (result.outcome !== 'sent') {
    await handlePushFailure(services, payload, result);
  }
}
