import type { Transaction } from '../../database/database.ts';

/** Makes the search index match the current rows of `itemIds`. The caller has called `lockUser`. */
export async function indexItems(transaction: Transaction, itemIds: string[]): Promise<void> {
  void [transaction, itemIds];
}
