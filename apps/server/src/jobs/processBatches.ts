import type { Database, Transaction } from '../database/database.ts';

export const BATCH_SIZE = 1000;

/**
 * Calls `processBatch`, each time in its own transaction, until it returns a row count below `BATCH_SIZE`. It must
 * claim its rows with SKIP LOCKED, and change them so that the next call does not select them.
 */
export async function processBatches(
  database: Database,
  processBatch: (transaction: Transaction) => Promise<number>,
): Promise<void> {
  let rowCount = BATCH_SIZE;
  while (rowCount === BATCH_SIZE) {
    rowCount = await database.transaction().execute(processBatch);
  }
}
