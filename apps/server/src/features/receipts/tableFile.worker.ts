import type { Locale, ReceiptMonth, ReceiptRow, TableFormat } from '@save-search/contract';
import { getTextDirection, getTranslator, type Translator } from '@save-search/locales';
import { stringify } from 'csv-stringify/sync';
import writeExcelFile, { type Cell, type Row } from 'write-excel-file/node';
import { SPREADSHEET_CSV_OPTIONS } from '../../csvOptions.ts';

export interface TableFileRequest {
  format: TableFormat;
  locale: Locale;
  rows: ReceiptRow[];
  months: ReceiptMonth[];
}

/** In characters. The keys are in column order. */
const ROW_COLUMN_WIDTHS = { date: 12, merchant: 36, amount: 14, currency: 10, status: 12 };
const TOTAL_COLUMN_WIDTHS = { month: 12, total: 14, currency: 10 };

function getRowHeadings(t: Translator): string[] {
  return [
    t('receipts.columns.date'),
    t('receipts.columns.merchant'),
    t('receipts.columns.amount'),
    t('receipts.columns.currency'),
    t('receipts.columns.status'),
  ];
}

function getStatus(t: Translator, row: ReceiptRow): string | null {
  return row.isFlagged ? t('receipts.flag') : null;
}

function writeCsv(locale: Locale, rows: ReceiptRow[]): Buffer {
  const t = getTranslator(locale);
  const records = rows.map((row) => [row.date, row.merchant, row.amount, row.currency, getStatus(t, row)]);
  // Excel reads a CSV file as UTF-8 only if it has a byte order mark.
  return Buffer.from(stringify([getRowHeadings(t), ...records], { ...SPREADSHEET_CSV_OPTIONS, bom: true }));
}

function toHeadingCells(headings: string[]): Row {
  return headings.map((value) => ({ value, fontWeight: 'bold' }));
}

function toDateCell(isoDate: string | null, format: string): Cell {
  return isoDate === null ? null : { type: Date, value: new Date(isoDate), format, align: 'left' };
}

function toAmountCell(amount: string | null): Cell {
  return amount === null ? null : { type: Number, value: Number(amount), format: '#,##0.00' };
}

function buildRowSheet(t: Translator, rows: ReceiptRow[]): Row[] {
  const cells = rows.map((row) => [
    toDateCell(row.date, 'yyyy-mm-dd'),
    row.merchant,
    toAmountCell(row.amount),
    row.currency,
    getStatus(t, row),
  ]);
  return [toHeadingCells(getRowHeadings(t)), ...cells];
}

function buildTotalSheet(t: Translator, months: ReceiptMonth[]): Row[] {
  const headings = [t('receipts.columns.month'), t('receipts.columns.total'), t('receipts.columns.currency')];
  const cells = months.flatMap(({ month, totals }) =>
    totals.map(({ amount, currency }) => [toDateCell(month, 'yyyy-mm'), toAmountCell(amount), currency]),
  );
  return [toHeadingCells(headings), ...cells];
}

function writeXlsx(locale: Locale, rows: ReceiptRow[], months: ReceiptMonth[]): Promise<Buffer> {
  const t = getTranslator(locale);
  const sheets = [
    { sheet: t('receipts.tableTitle'), data: buildRowSheet(t, rows), widths: ROW_COLUMN_WIDTHS },
    { sheet: t('receipts.export.totalsSheet'), data: buildTotalSheet(t, months), widths: TOTAL_COLUMN_WIDTHS },
  ];
  return writeExcelFile(
    sheets.map(({ widths, ...sheet }) => ({
      ...sheet,
      columns: Object.values(widths).map((width) => ({ width })),
      stickyRowsCount: 1,
      rightToLeft: getTextDirection(locale) === 'rtl',
    })),
  ).toBuffer();
}

export async function writeTableFile({ format, locale, rows, months }: TableFileRequest): Promise<Uint8Array> {
  return format === 'csv' ? writeCsv(locale, rows) : writeXlsx(locale, rows, months);
}
