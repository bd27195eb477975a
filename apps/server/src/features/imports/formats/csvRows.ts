import { DateTime } from 'luxon';
import { z } from 'zod';
import { parseJson } from '../../../parseJson.ts';
import { buildDirectory, type LinkSource } from './directories.ts';
import { parseEpochTime } from './epochTime.ts';
import type { LinkRecord } from './importRecord.ts';

/** Captures the whole part of "1700000000", "1,700,000,000" and "1.700.000.000,00". */
const FORMATTED_INTEGER = /^(\d+|\d{1,3}(?:[,.'’\s]\d{2,3})*[,.'’\s]\d{3})(?:[.,]\d{1,2})?$/;
/** Matches the space of "2023-11-14 9:05", before an hour without its leading zero. */
const SPACE_BEFORE_SHORT_HOUR = / (?=\d:)/;
/** A spreadsheet's day number, such as 45244, would read as a time in 1970. */
const EARLIEST_DATE = new Date('1990-01-01');
/** Matches the start of each of Raindrop's highlights: "Highlight:The moon". */
const HIGHLIGHT_PREFIX = /^Highlight:/m;

const tagListSchema = z.array(z.string());

/** A row's cells under the names of `CsvLayout.columnNames`. */
export type NamedCells = Record<string, string | undefined>;

function getDateCell(row: NamedCells): string {
  return (row.timeadded ?? row.timestamp ?? row.created ?? '').trim();
}

function parseDateCell(cell: string): Date | undefined {
  const digits = FORMATTED_INTEGER.exec(cell)?.[1]?.replace(/\D/g, '');
  if (digits) {
    return parseEpochTime(digits);
  }
  const isoText = cell
    .replace(' UTC', '')
    .replaceAll('/', '-')
    .replace(SPACE_BEFORE_SHORT_HOUR, ' 0')
    .replace(' ', 'T');
  const dateTime = DateTime.fromISO(isoText, { zone: 'utc' });
  return dateTime.isValid ? dateTime.toJSDate() : undefined;
}

/** Whether a spreadsheet has rewritten the date so that its value is unknown: "1.7E+09", "9/3/2024". */
export function hasAmbiguousDate(row: NamedCells): boolean {
  const cell = getDateCell(row);
  const date = parseDateCell(cell);
  // Exports write 0, or that time in ISO 8601, for an unknown date.
  const hasValue = /[1-9]/.test(cell) && date?.getTime() !== 0;
  return hasValue && (date === undefined || date < EARLIEST_DATE);
}

function parseTagsCell(source: LinkSource, cell: string): string[] {
  const jsonNames = source === 'instapaper' ? parseJson(tagListSchema, cell) : undefined;
  const names = jsonNames ?? cell.split(source === 'pocket' ? '|' : ',');
  return names.map((name) => name.trim()).filter(Boolean);
}

export function toLinkRecord(source: LinkSource, row: NamedCells): LinkRecord {
  const { url = '', title = '', tags = '', folder = '', highlights = '' } = row;
  const directoryNames = source === 'raindrop' ? folder.split(' / ') : [folder];
  return {
    kind: 'link',
    url,
    title,
    note: row.note ?? row.selection ?? '',
    highlights: highlights
      .split(HIGHLIGHT_PREFIX)
      .map((highlight) => highlight.trim())
      .filter(Boolean),
    tagNames: parseTagsCell(source, tags),
    directories: directoryNames.filter(Boolean).map((name) => buildDirectory(source, name)),
    createdAt: parseDateCell(getDateCell(row)),
  };
}
