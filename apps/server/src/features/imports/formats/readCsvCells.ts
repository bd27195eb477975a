import { pipeline } from 'node:stream/promises';
import { parse, type CsvError, type Options } from 'csv-parse';
import { parse as parseText } from 'csv-parse/sync';
import { MAX_TOKEN_LENGTH, readText, type ImportFile } from './importFile.ts';
import { ImportFileError } from './importFileError.ts';

/** The property names are those of csv-parse. */
export interface CsvRow {
  /** The cells, or undefined if the row cannot be parsed. */
  record?: string[];
  /** The row's text in the file. */
  raw: string;
}

const PARSER_OPTIONS = {
  record_delimiter: ['\r\n', '\n', '\r'],
  max_record_size: MAX_TOKEN_LENGTH,
  relax_column_count: true,
  relax_quotes: true,
  skip_records_with_empty_values: true,
  skip_records_with_error: true,
} satisfies Options;

const LINE_BREAKS = /[\r\n]+/;

function streamRows(file: ImportFile, delimiter: string, firstLineNumber: number): AsyncIterable<CsvRow> {
  const parser = parse({ ...PARSER_OPTIONS, delimiter, from_line: firstLineNumber, raw: true });
  parser.on('skip', (error: CsvError, raw: string) => {
    if (error.code === 'CSV_MAX_RECORD_SIZE') {
      parser.destroy(new ImportFileError('file_corrupt', `A row exceeds the limit of ${MAX_TOKEN_LENGTH} bytes`));
    } else {
      parser.push({ raw });
    }
  });
  pipeline(readText(file), parser).catch((error) => parser.destroy(error));
  return parser;
}

/** The cell of an unclosed quote extends over the following rows, up to the next quote or the end of the file. */
function hasUnclosedQuote({ record, raw }: CsvRow, delimiter: string): boolean {
  if (!record) {
    return true;
  }
  // `relax_quotes` keeps the opening quote of such a cell, but a valid cell can also start with a quote.
  const hasCandidateCell = record.some((cell) => cell.startsWith('"') && LINE_BREAKS.test(cell));
  return hasCandidateCell && parseText(raw, { ...PARSER_OPTIONS, delimiter, relax_quotes: false }).length === 0;
}

function* parseEachLine(text: string, delimiter: string): Generator<CsvRow> {
  for (const line of text.split(LINE_BREAKS)) {
    const [record] = parseText(line, { ...PARSER_OPTIONS, delimiter });
    // A line without a record has an unclosed quote, or else only empty cells.
    if (record || line.includes('"')) {
      yield { record, raw: line };
    }
  }
}

/** An unclosed quote affects only its own row. `firstLineNumber` is counted from 1. */
export async function* readCsvCells(
  file: ImportFile,
  delimiter: string,
  firstLineNumber: number,
): AsyncGenerator<CsvRow> {
  for await (const row of streamRows(file, delimiter, firstLineNumber)) {
    yield* hasUnclosedQuote(row, delimiter) ? parseEachLine(row.raw, delimiter) : [row];
  }
}
