export * from './splitCapturedText.ts';
