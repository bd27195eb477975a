export type SharingTables = object;
