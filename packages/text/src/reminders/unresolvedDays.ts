import computeEditDistance from 'damerau-levenshtein';
import type { TimeExpression } from './findExpression.ts';
import { isMonthName } from './monthNames.ts';
import { findPhraseAt, parsePhrases } from './phrases.ts';
import { isInSpans, splitTokens, type Span, type Token } from './tokens.ts';
import { OTHER_WORD } from './translateTokens.ts';
import type { Vocabulary } from './vocabularies/vocabulary.ts';

interface TranslatedText {
  tokens: Token[];
  translatedTokens: Token[];
  vocabulary: Vocabulary;
}

const DAY_TEMPLATES = ['tomorrow', 'monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday', 'sunday'];
/** A shorter day name is one typo away from many other words. */
const MIN_MISSPELLED_DAY_LENGTH = 6;
/** The translations that make one day relative to another. They get no marker, even inside the expression. */
const OFFSET_WORDS = ['after', 'before', '<vagueSuffix>'];
/** The reminder's text starts at the first of these. */
const TEXT_START_WORDS = [OTHER_WORD, '<subject>', 'of'];

/** "Christmas Eve", but not the "Christmas" of "Christmas lights". */
const NAMED_DAY = `(<namedDay> )*<namedDay>(?! <namedDay>| ${OTHER_WORD})`;
/** The "my mum's" of "before my mum's birthday". `in` and `<modifier>` end the translations of "after" and "before". */
const DETERMINERS = `((in|of|<modifier>|<article>|<prefix>) )?(${OTHER_WORD} ){0,3}`;
/** "call Anna on her birthday at 9", "call Anna at 9 Christmas Eve" */
const PREPOSITIONAL_DAY_PATTERN = new RegExp(
  `(<(preposition|introducer|vagueSuffix)> ${DETERMINERS}|<due> )${NAMED_DAY}`,
);
/** "दिवाली पर", which is "Diwali on". */
const POSTPOSITIONAL_DAY_PATTERN = /<namedDay> <preposition>/;
/** "call Anna Christmas day at 9", "call Anna on Founders' Day at 9" */
const DAY_NOUN_PATTERN = new RegExp(`(<namedDay>|<introducer>( ${OTHER_WORD}){1,3}) day(?! ${OTHER_WORD})`);
/** "2 days after Christmas", "the Friday before my birthday" */
const RELATIVE_DAY_PATTERN = new RegExp(`<due> (${OFFSET_WORDS.join('|')}) ${DETERMINERS}${NAMED_DAY}`);

function findPhraseSpans(tokens: Token[], phraseList: string): Span[] {
  const phrases = parsePhrases(phraseList);
  return tokens.flatMap(({ start }, index) => {
    const phrase = findPhraseAt(tokens, index, phrases);
    const lastToken = phrase && tokens[index + phrase.words.length - 1];
    return lastToken ? { start, end: lastToken.end } : [];
  });
}

/** "Firday". A different first or last letter usually makes another word: "sundae", the German "sorgen". */
function isMisspelling(word: string, dayName: string): boolean {
  const hasSameFirstLetter = word.charAt(0) === dayName.charAt(0);
  const differsOnlyAtEnd = word.startsWith(dayName.slice(0, -1));
  return hasSameFirstLetter && !differsOnlyAtEnd && computeEditDistance(word, dayName).steps === 1;
}

function findNamedDaySpans({ tokens, vocabulary }: TranslatedText): Span[] {
  const dayNames = DAY_TEMPLATES.flatMap((template) => splitTokens(vocabulary.phrases[template] ?? ''))
    .map(({ value }) => value)
    .filter((dayName) => dayName.length >= MIN_MISSPELLED_DAY_LENGTH);
  const misspelledDays = tokens.filter(({ value }) => dayNames.some((dayName) => isMisspelling(value, dayName)));
  return [...findPhraseSpans(tokens, vocabulary.namedDays), ...misspelledDays];
}

/** Returns the translated words, with `<due>` for those of `expression` and a marker for each list of day words. */
function markWords(text: TranslatedText, expression: TimeExpression, namedDaySpans: Span[]): string[] {
  const { tokens, translatedTokens, vocabulary } = text;
  const markings = [
    { marker: '<due>', spans: expression.tokens },
    { marker: '<namedDay>', spans: namedDaySpans },
    { marker: '<introducer>', spans: findPhraseSpans(tokens, vocabulary.dayIntroducers) },
    { marker: '<preposition>', spans: findPhraseSpans(tokens, vocabulary.dayPrepositions) },
  ];
  return translatedTokens.map((token) => {
    const marking = markings.find(({ spans }) => isInSpans(token, spans));
    return marking && !OFFSET_WORDS.includes(token.value) ? marking.marker : token.value;
  });
}

/** "Good Friday", of which `expression` has only the weekday. */
function isPartlyRead(span: Span, tokens: Token[], expression: TimeExpression): boolean {
  const spanTokens = tokens.filter((token) => isInSpans(token, [span]));
  const readCount = spanTokens.filter((token) => isInSpans(token, expression.tokens)).length;
  return readCount > 0 && readCount < spanTokens.length;
}

/** "Christmas at 5pm", "at 9 on Founders' Day", "in March to call Anna at 5pm" */
function hasDayBeforeText(words: string[]): boolean {
  const textIndex = words.findIndex((word) => TEXT_START_WORDS.includes(word));
  const leadingWords = textIndex === -1 ? words : words.slice(0, textIndex);
  return leadingWords.some((word) => word === '<namedDay>' || word === '<introducer>' || isMonthName(word));
}

/** Whether the due day depends on a day whose date is unknown, so that `expression` alone would give a wrong one. */
export function hasUnresolvedDay(text: TranslatedText, expression: TimeExpression): boolean {
  const namedDaySpans = findNamedDaySpans(text);
  if (namedDaySpans.some((span) => isPartlyRead(span, text.tokens, expression))) {
    return true;
  }
  const words = markWords(text, expression, namedDaySpans);
  const markedText = words.join(' ');
  if (expression.date || expression.period || expression.weekday) {
    return RELATIVE_DAY_PATTERN.test(markedText);
  }
  const dayPattern = text.vocabulary.isVerbFinal ? POSTPOSITIONAL_DAY_PATTERN : PREPOSITIONAL_DAY_PATTERN;
  return hasDayBeforeText(words) || dayPattern.test(markedText) || DAY_NOUN_PATTERN.test(markedText);
}
