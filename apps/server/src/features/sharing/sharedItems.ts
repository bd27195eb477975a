import type { SharedItem, SharedItemPage } from '@save-search/contract';
import { ellipsizeText, removeLineTags } from '@save-search/text';
import { sql, type Expression, type SelectQueryBuilder } from 'kysely';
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

interface SharedRow extends Pick<ItemRow, (typeof SHARED_COLUMNS)[number]> {
  ownerEmail: string;
  text: string;
}

const extractedText = sql<string>`coalesce(transcript, article_text, document_text, ocr_text, '')`;

/** A note is private, except that of a text item, which takes the place of `text`. */
function selectVisibleItems(
  database: Database,
  viewer: Viewer,
  text: Expression<string>,
): SelectQueryBuilder<Tables, 'items', SharedRow> {
  return database
    .selectFrom('items')
    .select(SHARED_COLUMNS)
    .select(sql<string>`(SELECT email FROM users WHERE users.id = items.owner_id)`.as('ownerEmail'))
    .select(sql<string>`CASE type WHEN 'text' THEN note ELSE ${text} END`.as('text'))
    .where(buildVisibilityCondition(viewer));
}

function getVisibleText({ type, text }: SharedRow): string {
  return type === 'text' ? removeLineTags(text) : text;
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
  const textPrefix = sql<string>`substr(${extractedText}, 1, ${MAX_EXCERPT_LENGTH + 1})`;
  const selectedRows = await selectVisibleItems(services.database, viewer, textPrefix)
    .where(buildCursorCondition(cursor))
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(PAGE_SIZE + 1)
    .execute();
  const { rows, nextCursor } = buildPage(selectedRows, PAGE_SIZE, formatItemCursor);
  const items = rows.map((row) =>
    serializeSharedItem(services, viewer, row, ellipsizeText(getVisibleText(row), MAX_EXCERPT_LENGTH)),
  );
  return { items, nextCursor };
}

async function readVisibleItem(
  services: Services,
  viewer: Viewer,
  condition: Expression<boolean>,
): Promise<SharedItem> {
  const row = await selectVisibleItems(services.database, viewer, extractedText)
    .where(condition)
    .executeTakeFirstOrThrow(() => new ApiError('not_found', 'The item is not shared with the viewer'));
  const text = getVisibleText(row);
  const isExcerpt = row.type === 'link' || row.type === 'document';
  return serializeSharedItem(services, viewer, row, isExcerpt ? ellipsizeText(text, MAX_EXCERPT_LENGTH) : text);
}

export function getSharedItem(services: Services, viewer: Viewer, itemId: string): Promise<SharedItem> {
  return readVisibleItem(services, viewer, sql`items.id = ${itemId}`);
}

export function getPublishedItem(services: Services, slug: string): Promise<SharedItem> {
  return readVisibleItem(services, { kind: 'itemLink', slug }, sql`items.public_slug = ${slug}`);
}
