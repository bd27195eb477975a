export type MessengerTables = object;
