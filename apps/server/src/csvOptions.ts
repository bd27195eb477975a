import type { Options } from 'csv-stringify/sync';

/** Keeps users' text from being evaluated when a spreadsheet opens the file. */
export const SPREADSHEET_CSV_OPTIONS: Options = {
  record_delimiter: 'windows',
  escape_formulas: true,
  // A spreadsheet can also split at these characters, and the text after one could be a formula.
  quoted_match: /[;\t\r\n]/,
};
