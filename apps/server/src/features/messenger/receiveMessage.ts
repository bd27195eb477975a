import type { Locale } from '@save-search/contract';
import { getTranslator, selectLocale } from '@save-search/locales';
import type { InboundMessage, MessengerIdentity } from '../../adapters/messenger/messengerGateway.ts';
import { MINUTE_MS } from '../../clock.ts';
import type { Transaction } from '../../database/database.ts';
import type { User } from '../../database/tables/accounts.ts';
import type { Services } from '../../services.ts';
import { assignIdentity, resolveSender } from './identities.ts';
import { completeMessage, enqueueMessage, insertMessage } from './inboundMessages.ts';
import { CODE_ATTEMPT_LIMIT, redeemLinkCode, type Redemption } from './linkCodes.ts';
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
 * Commits `message` once and queues its handling. Link codes and number changes apply here instead of in a job,
 * because they decide who owns the sender's next message.
 */
export async function receiveMessage(services: Services, message: InboundMessage): Promise<void> {
  const { sender, content } = message;
  if (content.kind === 'ignored') {
    return;
  }
  const now = services.clock.getNow();

  await services.database.transaction().execute(async (transaction) => {
    const user = await resolveSender(transaction, sender);
    const insertedMessage = await insertMessage(transaction, message, user, now);
    if (!insertedMessage) {
      return;
    }

    if (content.kind === 'identity_change') {
      if (user) {
        await assignIdentity(transaction, user.id, content.newIdentity);
        await completeMessage(transaction, { id: message.id, ownerId: user.id, isReadOnly: true });
      }
      return;
    }

    const redemption = await redeemLinkCode(services, transaction, message);
    if (redemption.outcome === 'valid') {
      await linkSender(transaction, message, redemption.user, now);
    } else if (user) {
      await enqueueMessage(transaction, insertedMessage, content);
    } else {
      const target = { transaction, recipient: { unlinkedRecipient: sender }, message, now };
      await refuseMessage(target, getUnlinkedReason(sender, redemption));
    }
  });
}
