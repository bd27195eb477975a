interface SearchEntryTable {
  itemId: string;
  ownerId: string;
  /** The item's `createdAt`, which orders results with equal scores. */
  createdAt: Date;
  lengthFactor: number;
  searchVector: string;
}

export interface SearchTables {
  /** One row for each item outside Trash. */
  searchEntries: SearchEntryTable;
  /** The words of each user's search entries, with the number of entries that contain them. */
  searchTerms: { ownerId: string; word: string; itemCount: number };
}
