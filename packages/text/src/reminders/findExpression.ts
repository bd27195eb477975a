import type { ParsedResult } from 'chrono-node';
import type { DateTime } from 'luxon';
import type { DateOrder } from './dateOrder.ts';
import {
  findMatches,
  hasCalendarDay,
  hasDate,
  hasTime,
  hasWeekday,
  isRelativeMonthOrYear,
  type Match,
} from './findMatches.ts';
import type { Token } from './tokens.ts';
import { OTHER_WORD } from './translateTokens.ts';

interface DayPart {
  defaultHour: number;
  /** An hour of the 12-hour clock is its first occurrence from this hour on. */
  earliestHour: number;
}

/** The words that say when a reminder is due. One result can fill several fields. */
export interface TimeExpression {
  date: ParsedResult | undefined;
  /** The month or year that contains `date`: "next year". */
  period: ParsedResult | undefined;
  weekday: ParsedResult | undefined;
  time: ParsedResult | undefined;
  dayPart: DayPart | undefined;
  tokens: Token[];
}

const DAY_PARTS = new Map<string, DayPart>([
  ['<beforeNoon>', { defaultHour: 9, earliestHour: 0 }],
  ['<morning>', { defaultHour: 9, earliestHour: 1 }],
  ['<afternoon>', { defaultHour: 15, earliestHour: 10 }],
  ['<evening>', { defaultHour: 19, earliestHour: 13 }],
  ['<eveningOrNight>', { defaultHour: 22, earliestHour: 17 }],
  ['<night>', { defaultHour: 22, earliestHour: 18 }],
]);
const PREFIXES = [...DAY_PARTS.keys(), '<article>', '<prefix>', '<next>', '<subject>', 'at', 'on', 'of', 'the'];
const SUFFIXES = [...DAY_PARTS.keys(), '<suffix>', '<next>'];
const RELATIVE_TIME_WORDS = [...DAY_PARTS.keys(), 'today', 'tomorrow', 'next', 'in', 'at', 'on', '<datePrefix>'];

function isSubject({ startIndex, endIndex }: Match, tokens: Token[]): boolean {
  return tokens.slice(startIndex, endIndex).some(({ value }) => value === '<subject>');
}

/**
 * Orders `matches` by how likely each is the due time. People state it first or last, and other dates belong to
 * the text: "tomorrow, move the Friday call", "book a table for Friday at 5".
 */
function rankMatches(matches: Match[], tokens: Token[]): Match[] {
  const getEdgeDistance = ({ startIndex, endIndex }: Match): number => Math.min(startIndex, tokens.length - endIndex);
  const dueMatches = matches.filter((match) => !isSubject(match, tokens));
  return [...(dueMatches.length > 0 ? dueMatches : matches)].sort(
    (left, right) => getEdgeDistance(left) - getEdgeDistance(right),
  );
}

function isPrefixAt(tokens: Token[], index: number): boolean {
  const word = tokens[index]?.value ?? '';
  const nextWord = tokens[index + 1]?.value ?? '';
  const isDatePrefix = word === '<datePrefix>' && !RELATIVE_TIME_WORDS.includes(nextWord);
  // "after" is translated as "<vagueSuffix> in", and is not vague in "after 2 weeks".
  const isDurationPrefix = word === '<vagueSuffix>' && nextWord === 'in';
  return PREFIXES.includes(word) || isDatePrefix || isDurationPrefix;
}

/** Extends `match` over the adjacent prepositions and parts of the day. */
function extendMatch(match: Match, tokens: Token[]): Match {
  let { startIndex, endIndex } = match;
  while (isPrefixAt(tokens, startIndex - 1)) {
    startIndex -= 1;
  }
  while (SUFFIXES.includes(tokens[endIndex]?.value ?? '')) {
    endIndex += 1;
  }
  return { ...match, startIndex, endIndex };
}

/** Joins "next week" and "Friday at 5", which chrono-node returns separately. */
function mergeAdjacentMatches(matches: Match[], tokens: Token[]): Match[] {
  const mergedMatches: Match[] = [];
  for (const match of matches) {
    const previous = mergedMatches.at(-1);
    if (previous && match.startIndex <= previous.endIndex && !isSubject(match, tokens)) {
      previous.results = [...previous.results, ...match.results];
      previous.endIndex = match.endIndex;
    } else {
      mergedMatches.push({ ...match });
    }
  }
  return mergedMatches;
}

/** Whether one of the matches has only a date and the other only a time. */
function areComplementary(left: Match, right: Match): boolean {
  return [hasDate, hasTime].every((hasPart) => left.results.some(hasPart) !== right.results.some(hasPart));
}

/** Whether `match` qualifies a noun of the reminder's text: "move the Friday call". */
function isAttribute({ startIndex, endIndex }: Match, tokens: Token[]): boolean {
  const isInsideText = tokens[startIndex - 1]?.value === OTHER_WORD && tokens[endIndex]?.value === OTHER_WORD;
  const words = tokens.slice(startIndex, endIndex).map(({ value }) => value);
  // "the day after tomorrow" is translated as "<article> in 2 days".
  return isInsideText && words[0] === '<article>' && !words.some((word) => RELATIVE_TIME_WORDS.includes(word));
}

function selectDueMatches(matches: Match[], tokens: Token[]): Match[] {
  const [bestMatch, ...otherMatches] = rankMatches(mergeAdjacentMatches(matches, tokens), tokens);
  if (!bestMatch) {
    return [];
  }
  const complement = otherMatches.find((match) => areComplementary(bestMatch, match) && !isAttribute(match, tokens));
  return complement ? [bestMatch, complement] : [bestMatch];
}

/** A part of the day counts alone only at either end of the text: "call in the evening", not "buy night cream". */
function findLoneDayPartTokens(tokens: Token[]): Token[] {
  return tokens.filter((token, index) => isDayPart(token) && (index === 0 || index === tokens.length - 1));
}

export function isDayPart({ value }: Token): boolean {
  return DAY_PARTS.has(value);
}

/** Whether `expression` states a time or a part of the day, so that the default hour does not apply. */
export function hasHour({ time, dayPart }: TimeExpression): boolean {
  return time !== undefined || dayPart !== undefined;
}

/** `tokens` are translated. The expression has no tokens if they state no time. */
export function findExpression(tokens: Token[], now: DateTime, dateOrder: DateOrder): TimeExpression {
  const matches = findMatches(tokens, now, dateOrder).map((match) => extendMatch(match, tokens));
  const dueMatches = selectDueMatches(matches, tokens);
  const results = dueMatches.flatMap((match) => match.results);
  const matchedTokens = dueMatches.flatMap(({ startIndex, endIndex }) => tokens.slice(startIndex, endIndex));
  const dueTokens = matchedTokens.length > 0 ? matchedTokens : findLoneDayPartTokens(tokens);
  return {
    date: results.find((result) => hasCalendarDay(result) && !isRelativeMonthOrYear(result)),
    period: results.find(isRelativeMonthOrYear),
    weekday: results.find(hasWeekday),
    time: results.find(hasTime),
    dayPart: dueTokens.map(({ value }) => DAY_PARTS.get(value)).find((dayPart) => dayPart !== undefined),
    tokens: dueTokens,
  };
}
