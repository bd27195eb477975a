import { FREE_ITEM_LIMIT, MAX_MEDIA_MEGABYTES, MAX_NOTE_LENGTH, type ErrorCode } from '@save-search/contract';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { ApiError, OfflineError } from '../../data/api/errors';
import { useToast } from '../toast/ToastProvider';

const LIMITS = { itemLimit: FREE_ITEM_LIMIT, megabytes: MAX_MEDIA_MEGABYTES, noteLength: MAX_NOTE_LENGTH };

export function getErrorReason(error: unknown): ErrorCode | 'offline' | 'unknown' {
  if (error instanceof ApiError) {
    return error.code;
  }
  return error instanceof OfflineError ? 'offline' : 'unknown';
}

/** Returns `getErrorMessage`, which translates any thrown value into a sentence for the user. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation();
  return useCallback((error) => t(`common.errors.${getErrorReason(error)}`, LIMITS), [t]);
}

/** Returns `showError`, which suits a mutation's `onError` and a promise's `catch`. */
export function useErrorToast(): (error: unknown) => void {
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  return useCallback(
    (error) => showToast({ message: getErrorMessage(error), isError: true }),
    [showToast, getErrorMessage],
  );
}
