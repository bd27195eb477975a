import { createNumberFormatter } from '@save-search/locales';
import type { ChatContent } from '../consoleContract.ts';

export const PLAN_NAMES = { premium: 'Premium', free: 'Free' };

export const { formatDuration, formatFileSize } = createNumberFormatter('en');

/** Formats a North American number: "15550009000" becomes "+1 555 000 9000". */
export function formatPhone(phone: string): string {
  return phone.replace(/^(\d)(\d{3})(\d{3})/, '+$1 $2 $3 ');
}

/** Returns the line that stands for `content` in a quote. */
export function summarizeContent(content: ChatContent): string {
  switch (content.kind) {
    case 'file':
      return content.caption || content.fileName;
    case 'location':
      return content.placeName || 'Location';
    default:
      return content.text;
  }
}
