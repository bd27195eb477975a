import { hasHour, isDayPart, type TimeExpression } from './findExpression.ts';
import { isMonthName } from './monthNames.ts';
import { isNumber } from './phrases.ts';
import type { Token } from './tokens.ts';
import { OTHER_WORD } from './translateTokens.ts';

const PREPOSITIONS = ['at', 'in', 'on', 'of', '<article>', '<prefix>', '<modifier>'];

/** Splits `tokens` at each word that belongs to the reminder's text or introduces its subject. */
function splitRuns(tokens: Token[]): Token[][] {
  const runs: Token[][] = [[]];
  for (const token of tokens) {
    if (token.value === OTHER_WORD || token.value === '<subject>') {
      runs.push([]);
    } else {
      runs.at(-1)?.push(token);
    }
  }
  return runs;
}

/** Without a preposition, a number or month beside the reminder's text is part of it: "pay 12.50", "call May". */
function isDateOrTimePart(token: Token, previousWord = '', nextWord = ''): boolean {
  const isBesideText = previousWord === OTHER_WORD || nextWord === OTHER_WORD;
  const isText = previousWord === '<subject>' || (isBesideText && !PREPOSITIONS.includes(previousWord));
  return (isNumber(token) || isMonthName(token.value)) && !isText;
}

function isRead(token: Token | undefined, expression: TimeExpression): boolean {
  return token !== undefined && expression.tokens.includes(token);
}

/** Returns the time words that adjoin `expression` and are not part of it. */
function findAdjacentTokens(tokens: Token[], expression: TimeExpression): Set<Token> {
  const dueRuns = splitRuns(tokens).filter((run) => run.some((token) => isRead(token, expression)));
  return new Set(dueRuns.flat().filter((token) => !isRead(token, expression)));
}

/** "tomorrow at 25", "end of next month", "the Friday after next" */
function hasUnreadQualifier(tokens: Token[], expression: TimeExpression): boolean {
  const adjacentTokens = findAdjacentTokens(tokens, expression);
  return tokens.some((token, index) => {
    const nextToken = tokens[index + 1];
    const isModifier = token.value === '<modifier>' && isRead(nextToken, expression);
    const isPart = isDateOrTimePart(token, tokens[index - 1]?.value, nextToken?.value);
    return adjacentTokens.has(token) && (isModifier || isPart || token.value === '<unresolved>');
  });
}

/** "Thursday after yoga", "tomorrow call Anna after lunch" */
function hasVagueTime(tokens: Token[], expression: TimeExpression): boolean {
  return tokens.some((token, index) => {
    const followsExpression = isRead(tokens[index - 1], expression) && !isRead(token, expression);
    return token.value === '<vagueTime>' || (token.value === '<vagueSuffix>' && followsExpression);
  });
}

/** In "tomorrow book the flight in the evening", the evening can be the due time or not. "This evening" is not. */
function hasDistantDayPart(tokens: Token[]): boolean {
  return tokens.some((token, index) => isDayPart(token) && token.isPhrase && tokens[index - 1]?.value !== 'today');
}

/** Whether `expression` is only part of the stated time, and so would give a wrong one. `tokens` are translated. */
export function hasUnreadWords(tokens: Token[], expression: TimeExpression): boolean {
  const hasUnreadHour = !hasHour(expression) && (hasVagueTime(tokens, expression) || hasDistantDayPart(tokens));
  return hasUnreadHour || hasUnreadQualifier(tokens, expression);
}
