import { getAccountEndpoint, updateAccountEndpoint, type Account, type AccountChanges } from '@save-search/contract';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useStore } from 'zustand';
import { useDataLayer } from '../DataProvider';

/** Returns null while signed out, and once the server has refused the session. */
export function useOptionalAccount(): Account | null {
  return useStore(useDataLayer().session, (session) => (session.sessionToken === null ? null : session.account));
}

/** For screens behind sign-in. The account is available offline and follows changes on the server. */
export function useAccount(): Account {
  const currentAccount = useOptionalAccount();
  // A screen can render once more between sign-out and its unmount.
  const [initialAccount] = useState(currentAccount);
  const account = currentAccount ?? initialAccount;
  if (!account) {
    throw new Error('useAccount requires a signed-in user');
  }
  return account;
}

export function useUpdateAccount(): UseMutationResult<Account, Error, AccountChanges> {
  const { api, session } = useDataLayer();
  return useMutation({
    // Mutations of one scope run in order.
    scope: { id: 'account' },
    mutationFn: (changes) => api.callEndpoint(updateAccountEndpoint, { body: changes }),
    onSuccess: (account) => session.saveAccount(account),
  });
}

/** Reads the account from the server now, for example after a checkout. */
export function useRefreshAccount(): UseMutationResult<Account, Error, void> {
  const { api, session } = useDataLayer();
  return useMutation({
    scope: { id: 'account' },
    mutationFn: () => api.callEndpoint(getAccountEndpoint, {}),
    onSuccess: (account) => session.saveAccount(account),
  });
}
