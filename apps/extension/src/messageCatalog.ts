import { FREE_ITEM_LIMIT, MAX_NOTE_LENGTH, MAX_TAG_NAME_LENGTH, type Locale } from '@save-search/contract';
import { getTextDirection, getTranslator } from '@save-search/locales';

/** The catalog key of each Chrome message. A message's name cannot contain a dot. */
const CATALOG_KEYS = {
  appName: 'common.appName',
  retry: 'common.retry',
  done: 'common.done',
  description: 'desktop.extension.description',
  savePage: 'desktop.extension.savePage',
  saveLink: 'desktop.extension.saveLink',
  connectTitle: 'desktop.extension.connectTitle',
  connectMessage: 'desktop.extension.connectMessage',
  serverAddress: 'desktop.extension.serverAddress',
  invalidServerAddress: 'desktop.extension.invalidServerAddress',
  serverNotFound: 'desktop.extension.serverNotFound',
  connected: 'desktop.extension.connected',
  connectedMessage: 'desktop.extension.connectedMessage',
  changeConnection: 'desktop.extension.changeConnection',
  token: 'desktop.token.label',
  tokenHint: 'desktop.token.hint',
  connect: 'desktop.token.connect',
  invalidToken: 'desktop.token.invalid',
  saving: 'desktop.save.saving',
  savingMessage: 'desktop.save.savingMessage',
  saved: 'desktop.save.saved',
  savedMessage: 'desktop.save.savedMessage',
  duplicate: 'desktop.save.duplicate',
  duplicateMessage: 'desktop.save.duplicateMessage',
  note: 'desktop.save.note',
  notePlaceholder: 'desktop.save.notePlaceholder',
  tags: 'desktop.save.tags',
  tagsPlaceholder: 'desktop.save.tagsPlaceholder',
  addDetails: 'desktop.save.addDetails',
  detailsAdded: 'desktop.save.detailsAdded',
  limitReached: 'desktop.save.limitReached',
  failed: 'desktop.save.failed',
  offline: 'desktop.errors.offline',
  unauthorized: 'desktop.errors.unauthorized',
  itemLimitReached: 'desktop.errors.item_limit_reached',
  noteTooLong: 'desktop.errors.note_too_long',
  invalidTags: 'desktop.errors.invalid_tags',
  unsupportedPage: 'desktop.errors.unsupported_page',
  serverError: 'common.errors.internal_error',
} as const;

export type MessageName = keyof typeof CATALOG_KEYS | 'locale' | 'textDirection';

/** Chrome replaces `$1` at run time. */
const INTERPOLATION_VALUES = {
  date: '$1',
  itemLimit: FREE_ITEM_LIMIT,
  noteLength: MAX_NOTE_LENGTH,
  tagLength: MAX_TAG_NAME_LENGTH,
};

/** Runs at build time, so that the extension contains no text of the app or the server. */
export function buildMessages(locale: Locale): Record<string, string> {
  const t = getTranslator(locale);
  const entries = Object.entries(CATALOG_KEYS).map(([name, key]) => [name, t(key, INTERPOLATION_VALUES)]);
  return { ...Object.fromEntries(entries), locale, textDirection: getTextDirection(locale) };
}
