export { removeTrailingTags } from './hashtags.ts';
export * from './splitCapturedText.ts';
