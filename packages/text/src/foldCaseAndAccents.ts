/** Bounded, because normalizing a run of combining marks takes quadratic time. It ends with a whole character. */
export const NON_ASCII_RUN = /[\u0080-\uffff]{1,256}[\udc00-\udfff]?/g;
/** Latin accents, Arabic vowel marks, the Devanagari nukta and variation selectors. */
const OPTIONAL_MARK = /[\u0300-\u036f]|[\u064b-\u065f]|\u0670|\u093c|[\ufe00-\ufe0f]/g;

const ARABIC_AND_DEVANAGARI_DIGITS = [...'٠١٢٣٤٥٦٧٨٩', ...'۰۱۲۳۴۵۶۷۸۹', ...'०१२३४५६७८९'];
const ASCII_EQUIVALENTS = new Map([
  ...Object.entries({ '’': "'", '‐': '-', '\u066b': '.', '\u066c': ',' }),
  ...ARABIC_AND_DEVANAGARI_DIGITS.map((digit, index): [string, string] => [digit, String(index % 10)]),
]);
const CHARACTER_WITH_EQUIVALENT = new RegExp([...ASCII_EQUIVALENTS.keys()].join('|'), 'g');

/** `run` is a match of `NON_ASCII_RUN`. */
export function foldNonAsciiRun(run: string): string {
  return run
    .normalize('NFKD')
    .toLowerCase()
    .replace(OPTIONAL_MARK, '')
    .replace(CHARACTER_WITH_EQUIVALENT, (character) => ASCII_EQUIVALENTS.get(character) ?? character);
}

/** Returns `text` in lower case, without accents and with ASCII digits: "Café ١٢" gives "cafe 12". */
export function foldCaseAndAccents(text: string): string {
  return text.toLowerCase().replace(NON_ASCII_RUN, foldNonAsciiRun);
}
