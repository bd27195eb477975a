/** Bounds the recursion. No request schema accepts a value that is nested more deeply. */
const MAX_DEPTH = 32;

/** PostgreSQL stores neither NUL characters, which are removed, nor lone surrogates, which become U+FFFD. */
export function toStorableText(text: string): string {
  return text.replaceAll('\0', '').toWellFormed();
}

/** Returns a copy of the parsed JSON `value` in which every string is storable. */
export function toStorableJson(value: unknown, depth = 0): unknown {
  if (typeof value === 'string') {
    return toStorableText(value);
  }
  if (typeof value !== 'object' || value === null || depth === MAX_DEPTH) {
    return value;
  }
  if (Array.isArray(value)) {
    return value.map((element) => toStorableJson(element, depth + 1));
  }
  return Object.fromEntries(Object.entries(value).map(([key, member]) => [key, toStorableJson(member, depth + 1)]));
}
