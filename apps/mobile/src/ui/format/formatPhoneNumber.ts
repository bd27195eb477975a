import { isolateText } from '@save-search/locales';
import { formatIncompletePhoneNumber } from 'libphonenumber-js/min';

const NO_BREAK_SPACE = '\u00a0';

/** "15550001111" gives "+1 555 000 1111", whose groups stay on one line and keep their order in right-to-left text. */
export function formatPhoneNumber(digits: string): string {
  const groups = formatIncompletePhoneNumber(`+${digits}`).replaceAll(' ', NO_BREAK_SPACE);
  return isolateText(groups);
}
