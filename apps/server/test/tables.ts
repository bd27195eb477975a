import { sql } from 'kysely';
import type { TestServer } from './testServer.ts';

export async function listTables({ services }: TestServer, schema: string) {
  const query = sql<{ name: string }>`SELECT tablename AS name FROM pg_tables WHERE schemaname = ${schema} ORDER BY 1`;
  return (await query.execute(services.database)).rows.map((row) => row.name);
}

/** Returns the tables, those of the job queue included, in which any column contains one of `values`. */
export async function findTablesContaining(server: TestServer, values: string[]) {
  const patterns = values.map((value) => `%${value}%`);
  const matchingTables: string[] = [];
  for (const schema of ['public', 'graphile_worker']) {
    for (const table of await listTables(server, schema)) {
      const query = sql`SELECT 1 FROM ${sql.id(schema, table)} AS entry WHERE entry::text LIKE ANY(${patterns}) LIMIT 1`;
      if ((await query.execute(server.services.database)).rows.length > 0) {
        matchingTables.push(table);
      }
    }
  }
  return matchingTables;
}

/** Inserts `row` as the tables' owner, unless a row with its key exists. */
export async function insertRow({ services }: TestServer, table: string, row: object) {
  await services.database
    .insertInto(table)
    .values(row)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
