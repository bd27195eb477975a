import { RECEIPT_CELL_NAMES, receiptCellsSchema, type ReceiptCells } from '@save-search/contract';

export type CellName = keyof ReceiptCells;
/** The contents of the editor's fields. An empty text is an empty cell. */
export type CellTexts = Record<CellName, string>;

/** The keypads of Arabic and Hindi can type these. A digit's index modulo 10 is its value. */
const NATIVE_DIGITS = '٠١٢٣٤٥٦٧٨٩०१२३४५६७८९';
const NATIVE_DIGIT = new RegExp(`[${NATIVE_DIGITS}]`, 'g');
/** Example: the comma of `18,40`. */
const DECIMAL_COMMA = /[,٫]/;

/** Thousands separators are not removed, so an ambiguous amount such as `1,234` is refused and not misread. */
function normalizeAmount(text: string): string {
  return text.replace(NATIVE_DIGIT, (digit) => String(NATIVE_DIGITS.indexOf(digit) % 10)).replace(DECIMAL_COMMA, '.');
}

export function toCellTexts({ date, merchant, amount, currency }: ReceiptCells, locale: string): CellTexts {
  const decimalSeparator = (0.5).toLocaleString(locale).includes(',') ? ',' : '.';
  return { date: date ?? '', merchant: merchant ?? '', amount: amount?.replace('.', decimalSeparator) ?? '', currency };
}

/** `cells` is null if any name is invalid. */
export function parseCellTexts(texts: Partial<CellTexts>): {
  cells: Partial<ReceiptCells> | null;
  invalidNames: CellName[];
} {
  const entries = Object.entries(texts).map(([name, text]) => {
    const value = name === 'amount' ? normalizeAmount(text) : text;
    return [name, value.trim() || null];
  });
  const { data: cells = null, error } = receiptCellsSchema.partial().safeParse(Object.fromEntries(entries));
  return {
    cells,
    invalidNames: RECEIPT_CELL_NAMES.filter((name) => error?.issues.some(({ path }) => path[0] === name)),
  };
}
