/** Matches "# " in "# travel". */
const LEADING_HASHES = /^[#\s]+/;

export function parseTypedTagName(text: string): string {
  return text.replace(LEADING_HASHES, '').trim();
}
