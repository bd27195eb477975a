import { stringify } from 'csv-stringify/sync';
import { SPREADSHEET_CSV_OPTIONS } from '../../csvOptions.ts';
import type { Services } from '../../services.ts';
import { EXPORTED_ITEM_FIELDS, readItemPages } from './exportedItems.ts';

const CSV_OPTIONS = { ...SPREADSHEET_CSV_OPTIONS, columns: EXPORTED_ITEM_FIELDS };

export async function* generateCsv({ database }: Services, ownerId: string): AsyncGenerator<string> {
  // Excel reads a CSV file as UTF-8 only if it has a byte order mark.
  yield stringify([], { ...CSV_OPTIONS, header: true, bom: true });
  for await (const items of readItemPages(database, ownerId)) {
    const rows = items.map((item) => ({ ...item, tags: item.tags.join(', ') }));
    yield stringify(rows, CSV_OPTIONS);
  }
}
