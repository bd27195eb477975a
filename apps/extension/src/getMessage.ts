import type { MessageName } from './messageCatalog.ts';

export function getMessage(name: MessageName, substitution?: string): string {
  return chrome.i18n.getMessage(name, substitution);
}
