/** Only triggers write this table. */
interface ItemChangesTable {
  ownerId: string;
  itemId: string;
  /** A `bigint`. */
  version: string;
}

export interface SyncTables {
  itemChanges: ItemChangesTable;
}
