import { useTranslation } from 'react-i18next';
import { getErrorReason, useErrorMessage } from '../../ui';

const UNAVAILABLE_REASONS = ['offline', 'service_unavailable', 'internal_error'];

/** Like `useErrorMessage`, with one sentence for every failure that the user can only retry. */
export function useSignInErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  return (error) =>
    UNAVAILABLE_REASONS.includes(getErrorReason(error)) ? t('onboarding.signInUnavailable') : getErrorMessage(error);
}
