import { appSchema, Database, tableSchema } from '@nozbe/watermelondb';
import { schemaMigrations } from '@nozbe/watermelondb/Schema/migrations';
import type { DatabaseAdapterFactory } from '../../device/databaseAdapter';
import { ItemRecord, OutboxRecord, TextChunkRecord } from './records';

const schema = appSchema({
  version: 1,
  tables: [
    tableSchema({
      name: ItemRecord.table,
      columns: [
        { name: 'summary_json', type: 'string' },
        { name: 'has_thumbnail', type: 'boolean' },
        { name: 'is_pinned', type: 'boolean' },
        { name: 'reading_position', type: 'number' },
      ],
    }),
    tableSchema({
      name: TextChunkRecord.table,
      columns: [
        { name: 'item_id', type: 'string', isIndexed: true },
        { name: 'field', type: 'string' },
        { name: 'chunk_index', type: 'number' },
        { name: 'text', type: 'string' },
      ],
    }),
    tableSchema({
      name: OutboxRecord.table,
      columns: [
        { name: 'item_id', type: 'string' },
        { name: 'sequence_number', type: 'number' },
        { name: 'change_json', type: 'string' },
        { name: 'failure_count', type: 'number' },
        { name: 'error_code', type: 'string', isOptional: true },
      ],
    }),
  ],
});

/** Each new schema version needs a step here. Without one, WatermelonDB resets the database and loses the outbox. */
const migrations = schemaMigrations({ migrations: [] });

export function openDatabase(createAdapter: DatabaseAdapterFactory, onSetUpError: (error: Error) => void): Database {
  return new Database({
    adapter: createAdapter({ schema, migrations, onSetUpError }),
    modelClasses: [ItemRecord, TextChunkRecord, OutboxRecord],
  });
}
