import { setTimeout } from 'node:timers/promises';
import { classifyError } from '../../adapters/messenger/messengerErrors.ts';
import type { MessengerIdentity, OutboundContent } from '../../adapters/messenger/messengerGateway.ts';
import { addMilliseconds, DAY_MS, MINUTE_MS } from '../../clock.ts';
import type { Database } from '../../database/database.ts';
import type { OutboundMessageRow } from '../../database/tables/notifications.ts';
import { enqueueJobs } from '../../jobs/jobs.ts';
import type { Services } from '../../services.ts';
import { findActiveUser, isMessengerLinked } from '../accounts/users.ts';
import { getSendPriority, sendMessageJob, type SendPayload } from './outboundMessages.ts';
import { reserveRecipientTokens, reserveThroughputToken } from './sendLimits.ts';
import { formatReference, recordAcceptance, recordFailure } from './sendOutcomes.ts';

/** WhatsApp's 24 hours, less a margin for clock differences. */
const FREE_FORM_WINDOW_MS = DAY_MS - 5 * MINUTE_MS;

async function findRecipient(database: Database, message: OutboundMessageRow): Promise<MessengerIdentity | null> {
  if (message.ownerId === null) {
    return message.unlinkedRecipient;
  }
  const user = await findActiveUser(database, message.ownerId);
  return user && isMessengerLinked(user) ? { userId: user.messengerUserId, phone: user.messengerPhone } : null;
}

async function isWindowOpen({ database, clock }: Services, ownerId: string | null): Promise<boolean> {
  const recentMessage = await database
    .selectFrom('inboundMessages')
    .select('sentAt')
    .where('ownerId', '=', ownerId)
    .where('sentAt', '>', addMilliseconds(clock.getNow(), -FREE_FORM_WINDOW_MS))
    .limit(1)
    .executeTakeFirst();
  return recentMessage !== undefined;
}

async function resolveContent(services: Services, message: OutboundMessageRow): Promise<OutboundContent> {
  const { content, fallbackContent, ownerId } = message;
  if (fallbackContent?.kind === 'template' && !(await isWindowOpen(services, ownerId))) {
    return fallbackContent;
  }
  if (content.kind === 'file') {
    const { mediaKey, ...file } = content;
    return { ...file, content: await services.mediaStore.readFile(mediaKey) };
  }
  return content;
}

/** Makes one attempt at a queued message, or postpones it until the recipient's rate limits allow it. */
export async function sendOutboundMessage(services: Services, payload: SendPayload): Promise<void> {
  const { database, messenger } = services;
  const message = await database
    .selectFrom('outboundMessages')
    .selectAll()
    .where('id', '=', payload.outboundId)
    .where('attempt', '=', payload.attempt)
    .where('status', '=', 'queued')
    .executeTakeFirst();
  if (!message) {
    return;
  }
  const recipient = await findRecipient(database, message);
  if (!recipient) {
    return recordFailure(services, payload, { kind: 'undeliverable', code: null });
  }

  const postponement = await reserveRecipientTokens(database, message, payload.passedLimitCount);
  if (postponement) {
    const { delayMs, passedLimitCount } = postponement;
    const request = { payload: { ...payload, passedLimitCount }, priority: getSendPriority(message), delayMs };
    return enqueueJobs(database, sendMessageJob, [request]);
  }

  let messageId: string;
  try {
    const content = await resolveContent(services, message);
    await setTimeout(await reserveThroughputToken(database));
    const { quotedMessageId } = message;
    messageId = await messenger.sendMessage({
      recipient,
      content,
      quotedMessageId,
      reference: formatReference(payload),
    });
  } catch (error) {
    return recordFailure(services, payload, { ...classifyError(error), error });
  }
  await recordAcceptance(database, payload, messageId);
}
