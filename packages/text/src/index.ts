export * from './appendNote.ts';
export * from './capture/index.ts';
export { foldCaseAndAccents } from './foldCaseAndAccents.ts';
export * from './parseContext.ts';
export * from './reminders/index.ts';
export * from './search/index.ts';
export * from './shortenText.ts';
