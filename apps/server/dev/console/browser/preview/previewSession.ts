import type { Account } from '@save-search/contract';
import { useEffect, useState } from 'preact/hooks';

/** The key under which the preview's keychain stand-in stores the session. The console shares its origin. */
const SESSION_TOKEN_KEY = 'device.secret.sessionToken';

async function fetchAccount(apiUrl: string): Promise<Account | null> {
  const sessionToken = localStorage.getItem(SESSION_TOKEN_KEY);
  if (!sessionToken) {
    return null;
  }
  const response = await fetch(`${apiUrl}/api/v1/account`, { headers: { authorization: `Bearer ${sessionToken}` } });
  return response.ok ? response.json() : null;
}

export function deletePreviewSession(): void {
  localStorage.removeItem(SESSION_TOKEN_KEY);
}

/** Follows the account that is signed in to the preview. */
export function useSignedInEmail(apiUrl: string): string | undefined {
  const [account, setAccount] = useState<Account | null>(null);

  useEffect(() => {
    function refreshAccount(): void {
      fetchAccount(apiUrl).then(setAccount, () => setAccount(null));
    }
    refreshAccount();
    window.addEventListener('storage', refreshAccount);
    return () => window.removeEventListener('storage', refreshAccount);
  }, [apiUrl]);

  return account?.email;
}
