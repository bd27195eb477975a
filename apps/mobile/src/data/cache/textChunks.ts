import { Q, type Database, type Model, type Query } from '@nozbe/watermelondb';
import { MAX_INDEXED_TEXT_LENGTH, TEXT_FIELDS, type Item } from '@save-search/contract';
import { EMPTY_ITEM_TEXT, type ItemText } from '../libraryItem';
import { TextChunkRecord } from '../storage/records';

/** Android cannot read a row above 2 MB. A chunk has at most 600 kB, and the first is the part that search covers. */
const CHUNK_LENGTH = MAX_INDEXED_TEXT_LENGTH;
const MAX_SINGLE_UNIT_CODE_POINT = 0xffff;

function splitIntoChunks(text: string): string[] {
  const chunks: string[] = [];
  let start = 0;
  while (start < text.length) {
    const endsInsideSurrogatePair = (text.codePointAt(start + CHUNK_LENGTH - 1) ?? 0) > MAX_SINGLE_UNIT_CODE_POINT;
    const end = start + (endsInsideSurrogatePair ? CHUNK_LENGTH - 1 : CHUNK_LENGTH);
    chunks.push(text.slice(start, end));
    start = end;
  }
  return chunks;
}

export function queryTextChunks(database: Database, itemIds: string[]): Query<TextChunkRecord> {
  return database.get<TextChunkRecord>(TextChunkRecord.table).query(Q.where('item_id', Q.oneOf(itemIds)));
}

export function queryFirstTextChunks(database: Database): Query<TextChunkRecord> {
  return database.get<TextChunkRecord>(TextChunkRecord.table).query(Q.where('chunk_index', 0));
}

/** Returns the text by item ID. An item without text has no entry. */
export function joinTextChunks(chunks: TextChunkRecord[]): Map<string, ItemText> {
  const texts = new Map<string, ItemText>();
  const sortedChunks = [...chunks].sort(
    (first, second) => first.getColumn('chunk_index') - second.getColumn('chunk_index'),
  );
  for (const chunk of sortedChunks) {
    const text = texts.get(chunk.getColumn('item_id')) ?? EMPTY_ITEM_TEXT;
    const field = chunk.getColumn('field');
    texts.set(chunk.getColumn('item_id'), { ...text, [field]: (text[field] ?? '') + chunk.getColumn('text') });
  }
  return texts;
}

function prepareChunkCreation(database: Database, item: Item): Model[] {
  return TEXT_FIELDS.flatMap((field) =>
    splitIntoChunks(item[field] ?? '').map((text, chunkIndex) =>
      database
        .get(TextChunkRecord.table)
        .prepareCreateFromDirtyRaw({ item_id: item.id, field, chunk_index: chunkIndex, text }),
    ),
  );
}

/** Replaces the stored text of those `items` whose text differs from it. */
export async function prepareTextReplacement(database: Database, items: Item[]): Promise<Model[]> {
  const itemIds = items.map((item) => item.id);
  const storedChunks = await queryTextChunks(database, itemIds).fetch();
  const storedTexts = joinTextChunks(storedChunks);

  return items.flatMap((item) => {
    const storedText = storedTexts.get(item.id) ?? EMPTY_ITEM_TEXT;
    if (TEXT_FIELDS.every((field) => (item[field] ?? '') === (storedText[field] ?? ''))) {
      return [];
    }
    const outdatedChunks = storedChunks.filter((chunk) => chunk.getColumn('item_id') === item.id);
    return [
      ...outdatedChunks.map((chunk) => chunk.prepareDestroyPermanently()),
      ...prepareChunkCreation(database, item),
    ];
  });
}
