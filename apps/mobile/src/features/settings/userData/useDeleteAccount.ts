import { deleteAccountEndpoint } from '@save-search/contract';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '../../../data/api/errors';
import { useApiClient } from '../../../data/hooks/useEndpoint';
import { useSignOut } from '../../../data/hooks/useSession';
import { useErrorToast, useToast } from '../../../ui';

/** Deletes the account on the server, and then its data on this phone. */
export function useDeleteAccount(): UseMutationResult<void, Error, void> {
  const { t } = useTranslation();
  const api = useApiClient();
  const signOut = useSignOut();
  const showToast = useToast();
  const showError = useErrorToast();

  return useMutation({
    mutationFn: () => api.callEndpoint(deleteAccountEndpoint, {}),
    onSuccess: async () => {
      await signOut.mutateAsync();
      showToast({ message: t('settings.deletion.done') });
    },
    onError: async (error) => {
      // A concurrent sync can notice the revoked session first, which would leave the local data in place.
      if (hasErrorCode(error, 'unauthorized')) {
        await signOut.mutateAsync();
        showError(error);
      }
    },
  });
}
