import type { Session, SessionRequest } from '@save-search/contract';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { signIn, signOut } from '../actions/sessionActions';
import { useDataLayer } from '../DataProvider';

/** Redeems a magic link's token or an emailed code. For a new user, the `isOnboardingDone` preference is false. */
export function useSignIn(): UseMutationResult<Session, Error, SessionRequest> {
  const data = useDataLayer();
  return useMutation({ mutationFn: (request) => signIn(data, request) });
}

/** Unsynced changes are deleted, so warn the user first if there are any. */
export function useSignOut(): UseMutationResult<void, Error, void> {
  const data = useDataLayer();
  return useMutation({ mutationFn: () => signOut(data) });
}
