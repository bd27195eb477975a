import { runAsUser, type Database, type Transaction } from '../../database/database.ts';

interface PageQuery<Row> {
  limit(rowCount: number): { execute(): Promise<Row[]> };
}

const PAGE_SIZE = 200;

/**
 * Yields the non-empty pages of an ordered query. `selectRows` selects the rows after `lastRow`. Each page has its own
 * transaction, so a slow download holds no database connection.
 */
export async function* readPages<Row>(
  database: Database,
  ownerId: string,
  selectRows: (transaction: Transaction, lastRow: Row | undefined) => PageQuery<Row>,
): AsyncGenerator<Row[]> {
  let rows: Row[] = [];
  do {
    const lastRow = rows.at(-1);
    rows = await runAsUser(database, ownerId, (transaction) =>
      selectRows(transaction, lastRow).limit(PAGE_SIZE).execute(),
    );
    if (rows.length > 0) {
      yield rows;
    }
  } while (rows.length === PAGE_SIZE);
}
