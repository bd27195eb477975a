export type TeamsTables = object;
