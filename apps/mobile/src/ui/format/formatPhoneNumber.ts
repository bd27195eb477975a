import { formatIncompletePhoneNumber } from 'libphonenumber-js/min';

const LEFT_TO_RIGHT_ISOLATE = '\u2066';
const POP_DIRECTIONAL_ISOLATE = '\u2069';
const NO_BREAK_SPACE = '\u00a0';

/** "15550001111" gives "+1 555 000 1111", whose groups stay on one line and keep their order in right-to-left text. */
export function formatPhoneNumber(digits: string): string {
  const groups = formatIncompletePhoneNumber(`+${digits}`).replaceAll(' ', NO_BREAK_SPACE);
  return `${LEFT_TO_RIGHT_ISOLATE}${groups}${POP_DIRECTIONAL_ISOLATE}`;
}
