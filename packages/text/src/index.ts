export * from './appendNote.ts';
export * from './capture/index.ts';
export { foldCaseAndAccents } from './foldCaseAndAccents.ts';
export * from './parseContext.ts';
export { parseReminder, type ParsedReminder } from './reminders/parseReminder.ts';
export { isReminderCommand } from './reminders/reminderText.ts';
export * from './search/index.ts';
export * from './shortenText.ts';
