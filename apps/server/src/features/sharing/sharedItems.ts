import type { SharedItem, SharedItemPage } from '@save-search/contract';
import { truncateText } from '@save-search/text';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Database } from '../../database/database.ts';
import type { Tables } from '../../database/tables/index.ts';
import type { ItemRow } from '../../database/tables/items.ts';
import { ApiError } from '../../http/apiError.ts';
import { buildPage } from '../../http/cursors.ts';
import type { Services } from '../../services.ts';
import { buildCursorCondition, formatItemCursor } from '../items/itemCursors.ts';
import { buildVisibilityCondition, type Viewer } from './access.ts';
import { MEDIA_COLUMNS } from './sharedFiles.ts';
import { createSharedMediaUrls } from './sharedMedia.ts';

const PAGE_SIZE = 48;
const MAX_EXCERPT_LENGTH = 400;
/** Matches " wor" in "a long wor". */
const TRAILING_PARTIAL_WORD = /\s+\S{0,20}$/;

const SHARED_COLUMNS = [
  ...MEDIA_COLUMNS,
  'title',
  'url',
  'readingMinutes',
  'sizeBytes',
  'pageCount',
  'durationSeconds',
  'waveform',
  'aspectRatio',
  'lat',
  'lng',
  'placeAddress',
  'createdAt',
] as const;

type SharedRow = Pick<ItemRow, (typeof SHARED_COLUMNS)[number]> & { ownerEmail: string };

/** A note is private, except where it is the item's content. */
const contentText = sql<string>`
  CASE type WHEN 'text' THEN note ELSE coalesce(transcript, article_text, document_text, ocr_text, '') END`;

function selectVisibleItems(database: Database, viewer: Viewer): SelectQueryBuilder<Tables, 'items', SharedRow> {
  return database
    .selectFrom('items')
    .select(SHARED_COLUMNS)
    .select(sql<string>`(SELECT email FROM users WHERE users.id = items.owner_id)`.as('ownerEmail'))
    .where(buildVisibilityCondition(viewer));
}

/** Unlike `shortenText`, it keeps line breaks. */
function createExcerpt(text: string): string {
  if (text.length <= MAX_EXCERPT_LENGTH) {
    return text;
  }
  return `${truncateText(text, MAX_EXCERPT_LENGTH).replace(TRAILING_PARTIAL_WORD, '')}…`;
}

/** "https://ana:secret@news.example/story" gives "https://news.example/story". */
function removeCredentials(url: string): string {
  return Object.assign(new URL(url), { username: '', password: '' }).href;
}

function serializeSharedItem(services: Services, viewer: Viewer, row: SharedRow, text: string): SharedItem {
  const { ownerId, mediaKey, thumbnailKey, playbackKey, ...fields } = row;
  return {
    ...fields,
    ...createSharedMediaUrls(services, viewer, row),
    url: row.url && removeCredentials(row.url),
    text,
    createdAt: row.createdAt.toISOString(),
  };
}

export async function listSharedItems(services: Services, viewer: Viewer, cursor?: string): Promise<SharedItemPage> {
  const selectedRows = await selectVisibleItems(services.database, viewer)
    .select(sql<string>`substr(${contentText}, 1, ${MAX_EXCERPT_LENGTH + 1})`.as('text'))
    .where(buildCursorCondition(cursor))
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(PAGE_SIZE + 1)
    .execute();
  const { rows, nextCursor } = buildPage(selectedRows, PAGE_SIZE, formatItemCursor);
  const items = rows.map((row) => serializeSharedItem(services, viewer, row, createExcerpt(row.text)));
  return { items, nextCursor };
}

/** An `itemLink` viewer sees one item, and so needs no `itemId`. */
export async function getSharedItem(services: Services, viewer: Viewer, itemId?: string): Promise<SharedItem> {
  const row = await selectVisibleItems(services.database, viewer)
    .select(contentText.as('text'))
    .where(itemId ? sql<boolean>`items.id = ${itemId}` : sql.lit(true))
    .executeTakeFirstOrThrow(() => new ApiError('not_found', 'The item is not shared with the viewer'));
  const isExcerpt = row.type === 'link' || row.type === 'document';
  return serializeSharedItem(services, viewer, row, isExcerpt ? createExcerpt(row.text) : row.text);
}
