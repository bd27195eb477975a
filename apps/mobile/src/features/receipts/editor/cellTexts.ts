import { RECEIPT_CELL_NAMES, receiptCellsSchema, type ReceiptCells } from '@save-search/contract';
import { foldCaseAndAccents } from '@save-search/text';

export type CellName = keyof ReceiptCells;
/** The contents of the editor's fields. An empty text is an empty cell. */
export type CellTexts = Record<CellName, string>;

/**
 * "18,40" and an Arabic keypad's "١٨٫٤٠" both give "18.40".
 * Thousands separators are not removed, so an ambiguous amount such as `1,234` is refused and not misread.
 */
function normalizeAmount(text: string): string {
  return foldCaseAndAccents(text).replace(',', '.');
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
