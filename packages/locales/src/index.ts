export { selectLanguageTag, selectLocale } from './languageTags.ts';
export { getTextDirection, isolateText } from './textDirection.ts';
export { createI18n, getTranslator, type Translator } from './translators.ts';
