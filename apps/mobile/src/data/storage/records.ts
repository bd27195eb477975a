import { Model } from '@nozbe/watermelondb';
import type { ErrorCode, ItemSummary } from '@save-search/contract';
import type { TextField } from '../libraryItem';

/**
 * A model with typed columns, which needs no decorator support in Metro, Vite or Jest. `_getRaw` and `_setRaw` are the
 * accessors that WatermelonDB's own `@field` decorator calls.
 */
class TypedRecord<Columns extends Record<keyof Columns, string | number | boolean | null>> extends Model {
  getColumn<Name extends keyof Columns & string>(name: Name): Columns[Name] {
    // WatermelonDB sanitizes each value to the type that the schema declares.
    return this._getRaw(name) as Columns[Name];
  }

  prepareColumnUpdate(columns: Partial<Columns>): this {
    return this.prepareUpdate(() => {
      for (const name in columns) {
        this._setRaw(name, columns[name] ?? null);
      }
    });
  }
}

/** The server's state of an item, without unsynced changes. The record's ID is the item's. */
export class ItemRecord extends TypedRecord<{
  summary_json: string;
  has_thumbnail: boolean;
  is_pinned: boolean;
  reading_position: number;
}> {
  static override table = 'items';

  parseSummary(): ItemSummary {
    return JSON.parse(this.getColumn('summary_json'));
  }
}

export class TextChunkRecord extends TypedRecord<{
  item_id: string;
  field: TextField;
  chunk_index: number;
  text: string;
}> {
  static override table = 'text_chunks';
}

export class OutboxRecord extends TypedRecord<{
  item_id: string;
  sequence_number: number;
  /** A `Change`. */
  change_json: string;
  failure_count: number;
  /** Set once the server has rejected the change. */
  error_code: ErrorCode | null;
}> {
  static override table = 'outbox';
}
