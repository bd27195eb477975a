import type { Database } from '@nozbe/watermelondb';
import type { Account } from '@save-search/contract';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { DeviceServices } from '../../device/deviceServices';

const SESSION_TOKEN_KEY = 'sessionToken';
const ACCOUNT_KEY = 'account';

interface SessionState {
  sessionToken: string | null;
  /** The owner of the local data. It outlives an expired session, so that its unsynced changes do too. */
  account: Account | null;
}

/** The token is kept in the keychain and the account in the database. */
export interface SessionStore extends Omit<StoreApi<SessionState>, 'setState'> {
  loadState(): Promise<void>;
  saveSessionToken(sessionToken: string | null): Promise<void>;
  saveAccount(account: Account | null): Promise<void>;
}

export function createSessionStore(
  database: Database,
  { secureStorage, monitoring }: Pick<DeviceServices, 'secureStorage' | 'monitoring'>,
): SessionStore {
  const { setState, ...store } = createStore<SessionState>(() => ({ sessionToken: null, account: null }));

  /** Android can invalidate a Keystore key. The user then signs in again, which keeps the local data. */
  async function readSessionToken(): Promise<string | null> {
    try {
      return await secureStorage.getValue(SESSION_TOKEN_KEY);
    } catch (error) {
      monitoring.reportError(error);
      return null;
    }
  }

  return {
    ...store,
    async loadState() {
      const [sessionToken, account] = await Promise.all([
        readSessionToken(),
        database.localStorage.get<Account | null>(ACCOUNT_KEY),
      ]);
      // The iOS keychain survives a reinstallation, so a token without an account is ignored.
      if (account) {
        setState({ sessionToken, account });
      }
    },
    saveSessionToken(sessionToken) {
      if (sessionToken === null) {
        setState({ sessionToken });
        return secureStorage.deleteValue(SESSION_TOKEN_KEY);
      }
      // Screens show the session only after the write, so an app that is killed right after sign-in keeps it.
      return secureStorage.setValue(SESSION_TOKEN_KEY, sessionToken).finally(() => setState({ sessionToken }));
    },
    saveAccount(account) {
      setState({ account });
      return database.localStorage.set(ACCOUNT_KEY, account);
    },
  };
}
