import { sql, type Kysely } from 'kysely';
import { getUrlKey } from '../../features/items/deduplicationKey.ts';

/** Matches a query with a byte outside ASCII: "?name=M%FCller". */
const NON_ASCII_QUERY = '[?].*%[89a-f]';

/** At schema 018, queries that differ only in bytes that are not UTF-8 have one key. */
export async function up(database: Kysely<unknown>): Promise<void> {
  const { rows } = await sql<{ id: string; url: string; destination: string | null }>`
    SELECT id, url, destination_url AS destination FROM items
    WHERE deduplication_key LIKE 'url:%' AND (url ~* ${NON_ASCII_QUERY} OR destination_url ~* ${NON_ASCII_QUERY})
  `.execute(database);
  for (const { id, url, destination } of rows) {
    const key = getUrlKey(url);
    await sql`
      UPDATE items SET deduplication_key = ${key}, destination_key = ${destination && getUrlKey(destination)}
      WHERE id = ${id} AND NOT EXISTS (
        SELECT FROM items AS other WHERE owner_id = items.owner_id AND deduplication_key = ${key} AND id <> items.id
      )
    `.execute(database);
  }
}
