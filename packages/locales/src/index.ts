export { describeFile } from './describeFile.ts';
export { getDisplayTitle, type TitledItem } from './getDisplayTitle.ts';
export { selectLanguageTag, selectLocale } from './languageTags.ts';
export { createNumberFormatter, type NumberFormatter } from './numberFormatter.ts';
export {
  detectTextDirection,
  FIRST_STRONG_ISOLATE,
  getTextDirection,
  isolateText,
  joinMetaParts,
} from './textDirection.ts';
export { createI18n, getTranslator, type Translator } from './translators.ts';
