export type BillingTables = object;
