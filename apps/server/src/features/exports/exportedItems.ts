import { extname } from 'node:path';
import type { Item } from '@save-search/contract';
import { getFileExtension, truncateText } from '@save-search/text';
import type { Database } from '../../database/database.ts';
import { selectItems } from '../items/itemQueries.ts';
import { buildCursorCondition, formatItemCursor } from '../items/itemCursors.ts';
import type { ItemWithTextRow } from '../items/serializeItem.ts';
import { ARCHIVE_FILE_NAME } from '../processing/itemFiles.ts';
import { readPages } from './readPages.ts';

/** The fields of a JSON item, and the columns of the CSV file in order. */
export const EXPORTED_ITEM_FIELDS = [
  'id',
  'type',
  'title',
  'url',
  'note',
  'tags',
  'createdAt',
  'updatedAt',
  'source',
  'status',
  'siteName',
  'fileName',
  'mimeType',
  'sizeBytes',
  'lat',
  'lng',
  'placeName',
  'placeAddress',
  'ocrText',
  'transcript',
  'articleText',
  'documentText',
  'filePath',
  'archivePath',
] as const;

interface ExportFields {
  tags: string[];
  /** The two paths name entries of the ZIP export. */
  filePath: string | null;
  archivePath: string | null;
}

export type ExportedItem = Pick<Omit<Item, 'tags'> & ExportFields, (typeof EXPORTED_ITEM_FIELDS)[number]>;

/** Matches the "/" and ":" of "1/2: plan.pdf", and a final dot, which Windows refuses. */
const RESERVED_FILE_NAME_CHARACTERS = /[\\/:*?"<>|\p{Cc}]|[. ]$/gu;
/** A UTF-16 unit takes up to 3 of the 255 bytes that a file name can have. */
const MAX_STEM_LENGTH = 70;
const MAX_EXTENSION_LENGTH = 10;

function getFilePath({ id, type, fileName, mimeType }: ItemWithTextRow): string | null {
  if (type !== 'photo' && type !== 'voice' && type !== 'document') {
    return null;
  }
  const defaultName = `${type}.${getFileExtension(mimeType)}`;
  const name = (fileName || defaultName).replace(RESERVED_FILE_NAME_CHARACTERS, '_');
  const extension = extname(name);
  const stem = name.slice(0, name.length - extension.length);
  return `files/${id}/${truncateText(stem, MAX_STEM_LENGTH)}${truncateText(extension, MAX_EXTENSION_LENGTH)}`;
}

function toExportedItem(row: ItemWithTextRow): ExportedItem {
  return {
    ...row,
    tags: row.tags.map((tag) => tag.name),
    createdAt: row.createdAt.toISOString(),
    updatedAt: row.updatedAt.toISOString(),
    filePath: getFilePath(row),
    archivePath: row.archiveKey && `archives/${row.id}/${ARCHIVE_FILE_NAME}`,
  };
}

/** Yields the items outside Trash, newest first. */
export async function* readItemPages(database: Database, ownerId: string): AsyncGenerator<ExportedItem[]> {
  const pages = readPages<ItemWithTextRow>(database, ownerId, (transaction, lastRow) =>
    selectItems(transaction)
      .where('ownerId', '=', ownerId)
      .where('deletedAt', 'is', null)
      .where(buildCursorCondition(lastRow && formatItemCursor(lastRow)))
      .orderBy('createdAt', 'desc')
      .orderBy('id', 'desc'),
  );
  for await (const rows of pages) {
    yield rows.map(toExportedItem);
  }
}
