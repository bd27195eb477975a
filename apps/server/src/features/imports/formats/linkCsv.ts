import { isChatTranscript } from './chat/chatMessages.ts';
import { hasAmbiguousDate, toLinkRecord, type NamedCells } from './csvRows.ts';
import type { LinkSource } from './directories.ts';
import type { ImportFile } from './importFile.ts';
import { ImportFileError } from './importFileError.ts';
import type { ImportRecord } from './importRecord.ts';
import { readCsvCells, type CsvRow } from './readCsvCells.ts';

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
    // A link or a chat message can list column names too: "?fields=title,url,excerpt". No header follows one.
    if (line.includes('://') || isChatTranscript(line)) {
      return undefined;
    }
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

/** Returns undefined for a row that cannot be parsed, or that an unquoted delimiter has shifted past the last column. */
function nameCells({ record: cells }: CsvRow, { columnNames }: CsvLayout): NamedCells | undefined {
  if (!cells || cells.slice(columnNames.length).some((cell) => cell.trim() !== '')) {
    return undefined;
  }
  return Object.fromEntries(columnNames.map((name, index) => [name, cells[index]?.trim()]));
}

/** A row with an ambiguous date is an invalid record. Throws `ambiguous_date` if that leaves no link to import. */
export async function* readLinkCsv(file: ImportFile, layout: CsvLayout): AsyncGenerator<ImportRecord> {
  let linkCount = 0;
  let ambiguousDateCount = 0;
  for await (const row of readCsvCells(file, layout.delimiter, layout.headerLineNumber + 1)) {
    const cells = nameCells(row, layout);
    const invalidRecord: ImportRecord = { kind: 'invalid', reason: 'malformed_record', title: row.raw };
    if (!cells) {
      yield invalidRecord;
    } else if (hasAmbiguousDate(cells)) {
      ambiguousDateCount += 1;
      yield invalidRecord;
    } else {
      linkCount += 1;
      yield toLinkRecord(layout.source, cells);
    }
  }
  if (linkCount === 0 && ambiguousDateCount > 0) {
    throw new ImportFileError('ambiguous_date', `All ${ambiguousDateCount} dates are rounded or in a regional format`);
  }
}
