import { formatIncompletePhoneNumber } from 'libphonenumber-js/min';

const LEFT_TO_RIGHT_ISOLATE = '\u2066';
const POP_DIRECTIONAL_ISOLATE = '\u2069';

/** "15550001111" gives "+1 555 000 1111", isolated so that its groups keep their order in right-to-left text. */
export function formatPhoneNumber(digits: string): string {
  return `${LEFT_TO_RIGHT_ISOLATE}${formatIncompletePhoneNumber(`+${digits}`)}${POP_DIRECTIONAL_ISOLATE}`;
}
