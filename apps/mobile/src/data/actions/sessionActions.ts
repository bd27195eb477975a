import { createSessionEndpoint, type Session, type SessionRequest } from '@save-search/contract';
import { PUSH_REGISTRATION_QUERY_KEY } from '../api/queryClient';
import { clearCache } from '../cache/itemWrites';
import type { DataLayer } from '../dataLayer';
import { queueRevocation, sendRevocation } from '../sync/revocation';
import { INITIAL_SYNC_STATE } from '../sync/syncState';

async function clearUserData(data: DataLayer): Promise<void> {
  data.queryClient.removeQueries();
  await data.syncState.saveState(INITIAL_SYNC_STATE);
  await clearCache(data.cache);
  await data.preferences.saveState({ recentSearches: [] });
  // The account is removed last: if the app exits before this, the next user's sign-in clears the data again.
  await data.session.saveAccount(null);
}

/** A returning user skips onboarding, which would ask for the permission. */
async function prepareNotifications({ device, queryClient }: DataLayer, { user, isNewUser }: Session): Promise<void> {
  if (!isNewUser && (user.digestEnabled || user.plan === 'premium')) {
    await device.permissions.requestPermission('notifications');
  }
  // This repeats the push registration, which belongs to a session.
  await queryClient.invalidateQueries({ queryKey: PUSH_REGISTRATION_QUERY_KEY });
}

export async function signIn(data: DataLayer, request: SessionRequest): Promise<Session> {
  const session = await data.api.callEndpoint(createSessionEndpoint, { body: request });

  const { account, sessionToken: previousToken } = data.session.getState();
  if (account?.id !== session.user.id) {
    await signOut(data);
  } else if (previousToken !== null) {
    await queueRevocation(data.device, previousToken);
  }
  await data.preferences.saveState({ isOnboardingDone: !session.isNewUser });
  await data.session.saveAccount(session.user);
  await data.session.saveSessionToken(session.sessionToken);
  prepareNotifications(data, session).catch(data.device.monitoring.reportError);
  return session;
}

/** Revokes the session and deletes the user's local data, unsynced changes included. Offline, it is revoked later. */
export async function signOut(data: DataLayer): Promise<void> {
  const { sessionToken } = data.session.getState();
  if (sessionToken !== null) {
    await queueRevocation(data.device, sessionToken);
  }
  await data.session.saveSessionToken(null);
  await clearUserData(data);
  await sendRevocation(data.device);
}
