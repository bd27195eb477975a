import { DateTime } from 'luxon';
import type { ParseContext } from '../parseContext.ts';
import { normalizeClockTimes } from './clockTimes.ts';
import { getDateOrder, type DateOrder } from './dateOrder.ts';
import { joinDurations } from './durations.ts';
import { findExpression, hasHour, type TimeExpression } from './findExpression.ts';
import { findPhraseAt, parsePhrases } from './phrases.ts';
import { extractReminderText, findCommandTokens } from './reminderText.ts';
import { resolveDueTime } from './resolveDueTime.ts';
import { isInSpans, splitTokens, type Token } from './tokens.ts';
import { OTHER_WORD, translateTokens } from './translateTokens.ts';
import { hasUnreadWords } from './unreadWords.ts';
import { hasUnresolvedDay } from './unresolvedDays.ts';
import { listVocabularies } from './vocabularies/index.ts';
import type { Vocabulary } from './vocabularies/vocabulary.ts';

export type ParsedReminder =
  /** `text` is what remains without the command and the time. It is empty for "remind me Saturday". */
  | { status: 'parsed'; dueAt: Date; text: string }
  | { status: 'noTime' }
  | { status: 'inPast'; text: string }
  | { status: 'recurring' };

/** A text as one vocabulary reads it. */
interface Interpretation {
  vocabulary: Vocabulary;
  expression: TimeExpression;
  isRecurring: boolean;
  /** Whether `expression` has the whole time that the text states. */
  isComplete: boolean;
  isDayUnresolved: boolean;
  /** The number of the user's words in `expression`. */
  wordCount: number;
}

/** In translated text: "every monday", "every 2 week", "every <morning>". */
const INTERVAL_PATTERN =
  /\bevery (\d+ )?(minutes|hours|day|week|month|year|\w{3,}day|<(morning|afternoon|evening|night)>)/;

function hasRecurrence(translatedTokens: Token[]): boolean {
  const words = translatedTokens.map(({ value }) => value);
  return (
    INTERVAL_PATTERN.test(words.join(' ')) ||
    words.some((word, index) => word === '<frequency>' && (index === 0 || words[index + 1] !== OTHER_WORD))
  );
}

function interpretTokens(tokens: Token[], vocabulary: Vocabulary, now: DateTime, dateOrder: DateOrder): Interpretation {
  const translatedTokens = normalizeClockTimes(joinDurations(translateTokens(tokens, vocabulary)));
  const expression = findExpression(translatedTokens, now, dateOrder);
  const wordCount = tokens.filter((token) => isInSpans(token, expression.tokens)).length;
  const isComplete = wordCount > 0 && !hasUnreadWords(translatedTokens, expression);
  const isDayUnresolved = hasUnresolvedDay({ tokens, translatedTokens, vocabulary }, expression);
  return {
    vocabulary,
    expression,
    isRecurring: hasRecurrence(translatedTokens),
    isComplete,
    isDayUnresolved,
    wordCount,
  };
}

/**
 * In "tomorrow that the meeting is at 3", the statement stays in the text. Its time is the due time only if that of the
 * opening has passed, or would be after the event.
 */
function interpretText(tokens: Token[], vocabulary: Vocabulary, now: DateTime, dateOrder: DateOrder): Interpretation {
  const whole = interpretTokens(tokens, vocabulary, now, dateOrder);
  const connectors = vocabulary.statementConnectors ? parsePhrases(vocabulary.statementConnectors) : [];
  // The "que" of "sexta que vem" is part of the time.
  const statementIndex = tokens.findIndex(
    (token, index) => findPhraseAt(tokens, index, connectors) && !isInSpans(token, whole.expression.tokens),
  );
  if (statementIndex <= 0) {
    return whole;
  }
  const opening = interpretTokens(tokens.slice(0, statementIndex), vocabulary, now, dateOrder);
  if (opening.wordCount < statementIndex) {
    return whole;
  }
  const [openingTime, statedTime] = [opening, whole].map(({ expression }) =>
    resolveDueTime(expression, now, vocabulary),
  );
  const isAfterEvent = openingTime && statedTime && statedTime > now && openingTime > statedTime;
  const isOpeningUsable = openingTime && openingTime > now && !isAfterEvent;
  return isOpeningUsable
    ? opening
    : { ...whole, expression: { ...whole.expression, tokens: opening.expression.tokens } };
}

/** Resolves plain words in the user's language or English, with or without "remind me", to a time after `context.now`. */
export function parseReminder(text: string, context: ParseContext): ParsedReminder {
  const now = DateTime.fromJSDate(context.now, { zone: context.timezone });
  const allTokens = splitTokens(text);
  const commandTokens = findCommandTokens(allTokens, context.locale);
  const tokens = allTokens.filter((token) => !commandTokens.includes(token));

  const interpretations = listVocabularies(context.locale).map((vocabulary) =>
    interpretText(tokens, vocabulary, now, getDateOrder(context)),
  );
  if (interpretations.some(({ isRecurring }) => isRecurring)) {
    return { status: 'recurring' };
  }

  const { expression, vocabulary, isComplete, wordCount } = interpretations.reduce((best, other) =>
    other.wordCount > best.wordCount ? other : best,
  );
  // Every vocabulary reads the time of "Christmas 5pm", and only the English one knows its day.
  const isDayUnresolved = interpretations.some((other) => other.wordCount === wordCount && other.isDayUnresolved);
  const dueTime = isComplete && !isDayUnresolved ? resolveDueTime(expression, now, vocabulary) : undefined;
  if (!dueTime?.isValid) {
    return { status: 'noTime' };
  }
  const reminderText = extractReminderText(text, [...commandTokens, ...expression.tokens], context.locale);
  if (dueTime > now) {
    return { status: 'parsed', dueAt: dueTime.toJSDate(), text: reminderText };
  }
  // "today" has not passed. It lacks an hour once the default one has.
  const lacksHour = !hasHour(expression) && dueTime.hasSame(now, 'day');
  return lacksHour ? { status: 'noTime' } : { status: 'inPast', text: reminderText };
}
