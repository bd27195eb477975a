import { randomBytes, randomInt } from 'node:crypto';
import {
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_LIFETIME_MINUTES,
  SIGN_IN_PATH,
  type MagicLinkRequest,
} from '@save-search/contract';
import { getTranslator } from '@save-search/locales';
import { sql } from 'kysely';
import type { Email } from '../../adapters/email/emailSender.ts';
import { renderEmail } from '../../adapters/email/renderEmail.tsx';
import { addMilliseconds, HOUR_MS, MINUTE_MS } from '../../clock.ts';
import { refundRateLimit } from '../../database/rateLimits.ts';
import { ApiError } from '../../http/apiError.ts';
import { assertRateLimit, type RequestRateLimit } from '../../http/assertRateLimit.ts';
import type { Services, Settings } from '../../services.ts';
import { computeSignature } from '../../signatures.ts';

const EMAILS_PER_ADDRESS: RequestRateLimit = {
  name: 'sign_in_email_address',
  maxCount: 5,
  windowMs: HOUR_MS,
  unit: 'sign-in emails an hour',
};
const EMAILS_PER_IP_ADDRESS: RequestRateLimit = { ...EMAILS_PER_ADDRESS, name: 'sign_in_ip_address', maxCount: 60 };
const MAX_CODE_ATTEMPTS = 5;

/** The hash is keyed, because an unkeyed hash of a 6-digit code is trivial to reverse. */
function hashCredential(settings: Settings, credential: string): string {
  return computeSignature(settings, 'sign-in', credential);
}

function renderSignInEmail({ email, locale }: MagicLinkRequest, url: string, code: string): Email {
  const t = getTranslator(locale);
  return renderEmail({
    to: email,
    locale,
    subject: t('auth.email.subject'),
    body: t('auth.email.body'),
    action: { label: t('auth.email.button'), url },
    code: { label: t('auth.email.code'), value: code },
    footer: t('auth.email.footer', { minutes: SIGN_IN_LIFETIME_MINUTES }),
  });
}

export async function createMagicLink(
  { database, clock, settings }: Services,
  email: string,
): Promise<{ url: string; code: string }> {
  const token = randomBytes(32).toString('base64url');
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  await database
    .insertInto('magicLinks')
    .values({
      email,
      tokenHash: hashCredential(settings, token),
      codeHash: hashCredential(settings, code),
      expiresAt: addMilliseconds(clock.getNow(), SIGN_IN_LIFETIME_MINUTES * MINUTE_MS),
    })
    .execute();
  return { url: `${settings.publicUrl}${SIGN_IN_PATH}#token=${token}`, code };
}

/** An unsent email does not count for its address. Its code is deleted, or each refund would allow more guesses. */
async function revertMagicLink({ database, settings }: Services, email: string, code: string): Promise<void> {
  await database
    .deleteFrom('magicLinks')
    .where('email', '=', email)
    .where('codeHash', '=', hashCredential(settings, code))
    .execute();
  await refundRateLimit(database, EMAILS_PER_ADDRESS, email);
}

export async function sendMagicLink(services: Services, request: MagicLinkRequest, ipAddress: string): Promise<void> {
  await assertRateLimit(services, EMAILS_PER_IP_ADDRESS, ipAddress);
  await assertRateLimit(services, EMAILS_PER_ADDRESS, request.email);

  const { url, code } = await createMagicLink(services, request.email);
  try {
    await services.email.sendEmail(renderSignInEmail(request, url, code));
  } catch (error) {
    await revertMagicLink(services, request.email, code);
    throw new ApiError('service_unavailable', 'The SMTP server did not accept the sign-in email', { cause: error });
  }
}

async function consumeMagicLink({ database, clock }: Services, tokenHash: string): Promise<string> {
  const { email } = await database
    .deleteFrom('magicLinks')
    .where('tokenHash', '=', tokenHash)
    .where('expiresAt', '>', clock.getNow())
    .returning('email')
    .executeTakeFirstOrThrow(() => new ApiError('invalid_sign_in', 'The token or code is unknown, used or expired'));
  return email;
}

/** Returns the address that received `token`. The token and its code stop working. */
export function redeemToken(services: Services, token: string): Promise<string> {
  return consumeMagicLink(services, hashCredential(services.settings, token));
}

/** Returns `email` if it received `code`. The code and its token stop working. */
export async function redeemCode(services: Services, email: string, code: string): Promise<string> {
  const candidates = await services.database
    .updateTable('magicLinks')
    .set({ codeAttemptCount: sql`code_attempt_count + 1` })
    .where('email', '=', email)
    .where('codeAttemptCount', '<', MAX_CODE_ATTEMPTS)
    .returning(['tokenHash', 'codeHash'])
    .execute();
  const codeHash = hashCredential(services.settings, code);
  const magicLink = candidates.find((candidate) => candidate.codeHash === codeHash);
  if (!magicLink) {
    throw new ApiError('invalid_sign_in', `The code is wrong, used or past its ${MAX_CODE_ATTEMPTS} attempts`);
  }
  return consumeMagicLink(services, magicLink.tokenHash);
}
