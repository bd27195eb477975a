export type LayoutDirection = 'ltr' | 'rtl';

export interface Localization {
  /** The user's languages in order of preference. Example: `['pt-BR', 'en-US']`. */
  getLanguageTags(): string[];
  /** An IANA name. Example: `Europe/Lisbon`. */
  getTimeZone(): string;
  getLayoutDirection(): LayoutDirection;
  /** Stores `direction` and restarts the app, because React Native reads it only at launch. */
  restartWithLayoutDirection(direction: LayoutDirection): void;
}
