import { pipeline } from 'node:stream/promises';
import { CsvError, parse } from 'csv-parse';
import { toLinkRecord } from './csvRows.ts';
import type { LinkSource } from './directories.ts';
import { MAX_TOKEN_LENGTH, readText, type ImportFile } from './importFile.ts';
import { ImportFileError, type ImportRecord } from './importRecord.ts';

export interface CsvLayout {
  source: LinkSource;
  delimiter: string;
  /** Counted from 1. A spreadsheet can add title rows above the header. */
  headerLineNumber: number;
  /** In lower case, without spaces and punctuation: "timeadded". */
  columnNames: string[];
}

const DELIMITERS = [',', ';', '\t', '|'];

/** A `url` column is not enough: a browser's password export has one too, and must never be read. */
const DISTINCTIVE_COLUMNS: { source: LinkSource; columnNames: string[] }[] = [
  { source: 'pocket', columnNames: ['timeadded'] },
  { source: 'instapaper', columnNames: ['selection', 'timestamp'] },
  { source: 'raindrop', columnNames: ['excerpt', 'created'] },
];

function detectSource(columnNames: string[]): LinkSource | undefined {
  if (!columnNames.includes('url') || columnNames.includes('password')) {
    return undefined;
  }
  return DISTINCTIVE_COLUMNS.find((format) => format.columnNames.some((name) => columnNames.includes(name)))?.source;
}

export function detectCsvLayout(head: string): CsvLayout | undefined {
  for (const [lineIndex, line] of head.split(/\r\n|\n|\r/).entries()) {
    for (const delimiter of DELIMITERS) {
      const columnNames = line.split(delimiter).map((name) => name.toLowerCase().replace(/[^a-z]/g, ''));
      const source = detectSource(columnNames);
      if (source) {
        return { source, delimiter, headerLineNumber: lineIndex + 1, columnNames };
      }
    }
  }
  return undefined;
}

/** Yields an error in the position of a row that cannot be parsed. */
function readRows(file: ImportFile, { delimiter, headerLineNumber }: CsvLayout): AsyncIterable<string[] | CsvError> {
  const parser = parse({
    delimiter,
    from_line: headerLineNumber + 1,
    record_delimiter: ['\r\n', '\n', '\r'],
    max_record_size: MAX_TOKEN_LENGTH,
    relax_column_count: true,
    relax_quotes: true,
    skip_records_with_empty_values: true,
    skip_records_with_error: true,
  });
  parser.on('skip', (error) => parser.push(error));
  pipeline(readText(file), parser).catch((error) => parser.destroy(error));
  return parser;
}

function toRecord(cells: string[], { source, delimiter, columnNames }: CsvLayout): ImportRecord {
  // A value without a column means that an unquoted delimiter has shifted the row.
  if (cells.slice(columnNames.length).some((cell) => cell.trim() !== '')) {
    return { kind: 'invalid', reason: 'malformed_record', title: cells.join(delimiter) };
  }
  return toLinkRecord(source, Object.fromEntries(columnNames.map((name, index) => [name, cells[index]?.trim()])));
}

export async function* readLinkCsv(file: ImportFile, layout: CsvLayout): AsyncGenerator<ImportRecord> {
  for await (const row of readRows(file, layout)) {
    if (!(row instanceof CsvError)) {
      yield toRecord(row, layout);
    } else if (row.code === 'CSV_MAX_RECORD_SIZE') {
      throw new ImportFileError('file_corrupt', `A row exceeds the limit of ${MAX_TOKEN_LENGTH} bytes`);
    } else {
      yield { kind: 'invalid', reason: 'malformed_record', title: '' };
    }
  }
}
