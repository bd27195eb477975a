import { FREE_ITEM_LIMIT, MAX_MEDIA_MEGABYTES, MAX_NOTE_LENGTH, type ErrorCode } from '@save-search/contract';
import type { Translator } from '@save-search/locales';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { ApiError, OfflineError } from '../../data/api/errors';
import { useToast } from '../toast/ToastProvider';

const SECONDS_PER_MINUTE = 60;
const SECONDS_PER_HOUR = 3600;
const LIMITS = { itemLimit: FREE_ITEM_LIMIT, megabytes: MAX_MEDIA_MEGABYTES, noteLength: MAX_NOTE_LENGTH };

export function getErrorReason(error: unknown): ErrorCode | 'offline' | 'unknown' {
  if (error instanceof ApiError) {
    return error.code;
  }
  return error instanceof OfflineError ? 'offline' : 'unknown';
}

function translateError(t: Translator, error: unknown): string {
  const seconds = error instanceof ApiError ? error.retryAfterSeconds : undefined;
  if (!seconds) {
    return t(`common.errors.${getErrorReason(error)}`, LIMITS);
  }
  return seconds > SECONDS_PER_HOUR
    ? t('common.retryAfter.hours', { count: Math.ceil(seconds / SECONDS_PER_HOUR) })
    : t('common.retryAfter.minutes', { count: Math.ceil(seconds / SECONDS_PER_MINUTE) });
}

/** Returns `getErrorMessage`, which translates any thrown value into a sentence for the user. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation();
  return useCallback((error) => translateError(t, error), [t]);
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
