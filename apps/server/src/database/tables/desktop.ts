export type DesktopTables = object;
