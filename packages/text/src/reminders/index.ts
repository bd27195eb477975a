export { parseReminder, type ParsedReminder } from './parseReminder.ts';
export { isReminderCommand } from './reminderText.ts';
