export type RemindersTables = object;
