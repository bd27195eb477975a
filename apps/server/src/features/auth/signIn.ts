import type { Session, SessionRequest } from '@save-search/contract';
import { ApiError } from '../../http/apiError.ts';
import type { Services } from '../../services.ts';
import { getAccount } from '../accounts/accounts.ts';
import { resolveDeviceTimezone } from '../accounts/timezones.ts';
import { redeemCode, redeemToken } from './magicLinks.ts';
import { createSession } from './sessions.ts';

/** The first sign-in of an address creates its account, with the device's locale and time zone. */
export async function signIn(services: Services, request: SessionRequest): Promise<Session> {
  const { database, clock } = services;
  const email =
    'token' in request
      ? await redeemToken(services, request.token)
      : await redeemCode(services, request.email, request.code);

  const timezone = resolveDeviceTimezone(request.timezone);
  const newUser = await database
    .insertInto('users')
    .values({ email, locale: request.locale, timezone, createdAt: clock.getNow() })
    .onConflict((conflict) => conflict.column('email').doNothing())
    .returningAll()
    .executeTakeFirst();
  const user =
    newUser ?? (await database.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirstOrThrow());
  if (user.deletionRequestedAt) {
    throw new ApiError('account_deleted', 'The account is deleted. Its address can sign in again after the purge');
  }

  return {
    sessionToken: await createSession(services, user.id),
    user: await getAccount(services, user),
    isNewUser: newUser !== undefined,
  };
}
