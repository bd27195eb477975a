import { LINK_CODE_LENGTH, LINK_CODE_LIFETIME_MS, type LinkCode } from '@save-search/contract';
import type { InboundMessage } from '../../adapters/messenger/messengerGateway.ts';
import { addMilliseconds, MINUTE_MS } from '../../clock.ts';
import { runAsUser, type Transaction } from '../../database/database.ts';
import { consumeRateLimit, refundRateLimit, type RateLimit } from '../../database/rateLimits.ts';
import type { User } from '../../database/tables/accounts.ts';
import { generateRandomString } from '../../randomString.ts';
import type { Services } from '../../services.ts';
import { computeSignature } from '../../signatures.ts';
import { findActiveUser } from '../accounts/users.ts';
import type { ResolvedMessage } from './identities.ts';

/** Omits 0, 1, I, L and O. */
const ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
/** Matches "K7M2QX". A code has a letter and a digit, so neither "thanks" nor "120000" counts as an attempt. */
const CODE_FORMAT = new RegExp(String.raw`^(?=.*[A-Z])(?=.*\d)[A-Z\d]{${LINK_CODE_LENGTH}}$`);

export const CODE_ATTEMPT_LIMIT: RateLimit = { name: 'link-code', maxCount: 5, windowMs: 10 * MINUTE_MS };

export type Redemption = { outcome: 'valid'; user: User } | { outcome: 'not_a_code' | 'invalid' | 'rate_limited' };

function generateCode(): string {
  const code = generateRandomString(ALPHABET, LINK_CODE_LENGTH);
  return CODE_FORMAT.test(code) ? code : generateCode();
}

/** Replaces the user's previous code. */
export async function createLinkCode({ database, clock, settings }: Services, user: User): Promise<LinkCode> {
  const linkCode = generateCode();
  const codeHash = computeSignature(settings, 'link-code', linkCode);
  const expiresAt = addMilliseconds(clock.getNow(), LINK_CODE_LIFETIME_MS);
  await runAsUser(database, user.id, (transaction) =>
    transaction
      .insertInto('linkCodes')
      .values({ ownerId: user.id, codeHash, expiresAt })
      .onConflict((conflict) => conflict.column('ownerId').doUpdateSet({ codeHash, expiresAt, isRedeemed: false }))
      .execute(),
  );
  return {
    linkCode,
    expiresAt: expiresAt.toISOString(),
    messengerUrl: `https://wa.me/${settings.contactPhone}?text=${linkCode}`,
  };
}

/** Returns null unless the sender's own text has the format of a code. */
export function parseLinkCode({ content, isForwarded }: InboundMessage): string | null {
  if (content.kind !== 'text' || isForwarded) {
    return null;
  }
  const code = content.text.trim().toUpperCase();
  return CODE_FORMAT.test(code) ? code : null;
}

/** Returns the account `ownerId` if `codeHash` is the code that linked it. */
async function findRedeemedCodeOwner(
  transaction: Transaction,
  ownerId: string,
  codeHash: string,
): Promise<User | undefined> {
  const linkCode = await transaction
    .selectFrom('linkCodes')
    .select('ownerId')
    .where('ownerId', '=', ownerId)
    .where('codeHash', '=', codeHash)
    .where('isRedeemed', '=', true)
    .executeTakeFirst();
  return linkCode && findActiveUser(transaction, ownerId);
}

/**
 * Consumes the code that is the whole text of `message`, and returns the account that requested it. A redeemed code
 * stays valid only for a sender who is linked to that account.
 */
export async function redeemLinkCode(
  { clock, settings }: Services,
  transaction: Transaction,
  message: ResolvedMessage,
): Promise<Redemption> {
  const { sender, ownerId } = message;
  const code = parseLinkCode(message);
  if (!code) {
    return { outcome: 'not_a_code' };
  }
  const codeHash = computeSignature(settings, 'link-code', code);
  const linkedUser = ownerId && (await findRedeemedCodeOwner(transaction, ownerId, codeHash));
  if (linkedUser) {
    return { outcome: 'valid', user: linkedUser };
  }

  const now = clock.getNow();
  const senderKey = String(sender.userId ?? sender.phone);
  if (!(await consumeRateLimit(transaction, CODE_ATTEMPT_LIMIT, senderKey, now))) {
    return { outcome: 'rate_limited' };
  }
  const linkCode = await transaction
    .updateTable('linkCodes')
    .set({ isRedeemed: true })
    .where('codeHash', '=', codeHash)
    .where('isRedeemed', '=', false)
    .where('expiresAt', '>', now)
    .returning('ownerId')
    .executeTakeFirst();
  const user = linkCode && (await findActiveUser(transaction, linkCode.ownerId));
  if (!user) {
    return { outcome: 'invalid' };
  }
  await refundRateLimit(transaction, CODE_ATTEMPT_LIMIT, senderKey);
  return { outcome: 'valid', user };
}

export async function deleteExpiredLinkCodes({ database, clock }: Services): Promise<void> {
  await database
    .deleteFrom('linkCodes')
    .where('isRedeemed', '=', false)
    .where('expiresAt', '<=', clock.getNow())
    .execute();
}
