import { MAX_SYNC_WINDOW_SIZE } from '@save-search/contract';

export const CACHE_SIZES = [100, 500, 2000, MAX_SYNC_WINDOW_SIZE] as const;

export interface Preferences {
  appearance: 'system' | 'light' | 'dark';
  libraryLayout: 'list' | 'grid';
  /** In points. */
  readerFontSize: number;
  /** Null follows `appearance`. */
  readerTheme: 'light' | 'sepia' | 'dark' | null;
  /** How many of the newest items are available offline. Settings offers `CACHE_SIZES`. */
  cacheSize: number;
  /** Newest first. */
  recentSearches: string[];
  isOnboardingDone: boolean;
  /** The first reminder asks for the notification permission. */
  hasSetReminder: boolean;
  /** A deep link that waits for sign-in, such as a team invitation. */
  pendingLink: string | null;
}

export const DEFAULT_PREFERENCES: Preferences = {
  appearance: 'system',
  libraryLayout: 'list',
  readerFontSize: 19,
  readerTheme: null,
  cacheSize: 500,
  recentSearches: [],
  isOnboardingDone: false,
  hasSetReminder: false,
  pendingLink: null,
};
