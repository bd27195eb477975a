import type { Locale } from '@save-search/contract';
import { getTranslator, selectLocale } from '@save-search/locales';
import type { InboundMessage, MessengerIdentity } from '../../adapters/messenger/messengerGateway.ts';
import { MINUTE_MS } from '../../clock.ts';
import type { Transaction } from '../../database/database.ts';
import type { User } from '../../database/tables/accounts.ts';
import type { Services } from '../../services.ts';
import { assignIdentity, resolveOwners } from './identities.ts';
import { completeMessage, insertMessages, type InsertedMessage } from './inboundMessages.ts';
import { CODE_ATTEMPT_LIMIT, parseLinkCode, redeemLinkCode, type Redemption } from './linkCodes.ts';
import { enqueueMessages } from './messageJobs.ts';
import { refuseMessage, sendText } from './replies.ts';

/** Matches "BR" in the user ID "BR.1349120865530274". */
const COUNTRY_PREFIX = /^[A-Z]{2}(?=\.)/;

/** An unlinked sender has no language setting, so the main language of their country applies. */
function inferLocale({ userId }: MessengerIdentity): Locale {
  const region = userId?.match(COUNTRY_PREFIX)?.[0];
  return region ? selectLocale([new Intl.Locale('und', { region }).maximize().language]) : 'en';
}

function getUnlinkedReason(sender: MessengerIdentity, { outcome }: Redemption): string {
  const t = getTranslator(inferLocale(sender));
  switch (outcome) {
    case 'invalid':
      return t('chat.problems.invalidCode');
    case 'rate_limited':
      return t('chat.problems.tooManyCodes', { minutes: CODE_ATTEMPT_LIMIT.windowMs / MINUTE_MS });
    default:
      return t('chat.problems.unlinked');
  }
}

async function linkSender(transaction: Transaction, message: InboundMessage, user: User, now: Date): Promise<void> {
  await assignIdentity(transaction, user.id, message.sender);
  await completeMessage(transaction, { id: message.id, ownerId: user.id });
  const t = getTranslator(user.locale);
  const confirmation = t('chat.linked', { email: user.email, help: t('chat.commands.help') });
  await sendText({ transaction, recipient: { ownerId: user.id }, message, now }, confirmation);
}

/**
 * Handles a number change, a link code or a message of an unlinked sender, and returns false for any other message.
 * It runs before the webhook's response, because its result decides who owns the sender's next message.
 */
async function handleLinking(services: Services, transaction: Transaction, message: InsertedMessage): Promise<boolean> {
  const { id, ownerId, sender, content } = message;
  const now = services.clock.getNow();
  if (content.kind === 'identity_change') {
    if (ownerId) {
      await assignIdentity(transaction, ownerId, content.newIdentity);
      await completeMessage(transaction, { id, ownerId, isReadOnly: true });
    }
    return true;
  }

  const redemption = await redeemLinkCode(services, transaction, message);
  if (redemption.outcome === 'valid') {
    await linkSender(transaction, message, redemption.user, now);
    return true;
  }
  if (!ownerId) {
    const target = { transaction, recipient: { unlinkedRecipient: sender }, message, now };
    await refuseMessage(target, getUnlinkedReason(sender, redemption));
    return true;
  }
  return false;
}

/** Ends a group after each message that can change a link, so that the next group's owners are resolved after it. */
function splitAfterLinkChanges(messages: InboundMessage[]): InboundMessage[][] {
  const groups: InboundMessage[][] = [];
  let startIndex = 0;
  for (const [index, message] of messages.entries()) {
    const canChangeLink = message.content.kind === 'identity_change' || parseLinkCode(message) !== null;
    if (canChangeLink || index === messages.length - 1) {
      groups.push(messages.slice(startIndex, index + 1));
      startIndex = index + 1;
    }
  }
  return groups;
}

async function receiveGroup(services: Services, transaction: Transaction, messages: InboundMessage[]): Promise<void> {
  const resolvedMessages = await resolveOwners(transaction, messages);
  const unhandledMessages: InsertedMessage[] = [];
  for (const message of await insertMessages(transaction, resolvedMessages, services.clock.getNow())) {
    if (!(await handleLinking(services, transaction, message))) {
      unhandledMessages.push(message);
    }
  }
  await enqueueMessages(transaction, unhandledMessages);
}

/** Commits each of `messages` once, and queues its handling. */
export async function receiveMessages(services: Services, messages: InboundMessage[]): Promise<void> {
  await services.database.transaction().execute(async (transaction) => {
    for (const group of splitAfterLinkChanges(messages)) {
      await receiveGroup(services, transaction, group);
    }
  });
}
