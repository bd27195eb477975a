export interface ProcessingTables {
  /** The time of the last deferred fetch of an imported link from each host. */
  hostSchedules: { hostHash: string; reservedUntil: Date };
}
