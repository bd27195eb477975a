import type { TimeExpression } from './findExpression.ts';
import { isNumber } from './phrases.ts';
import type { Token } from './tokens.ts';
import { OTHER_WORD } from './translateTokens.ts';

/** "march" */
const MONTH_NAME_PATTERN = /^(january|february|march|april|may|june|july|august|september|october|november|december)$/;
const PREPOSITIONS = ['at', 'in', 'on', 'of', '<prefix>', '<modifier>'];

export function isMonthName(translatedWord = ''): boolean {
  return MONTH_NAME_PATTERN.test(translatedWord);
}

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

/**
 * Whether `expression` is only part of the stated time, and so would give a wrong one: "tomorrow" in "tomorrow at 25",
 * or "next month" in "end of next month". `tokens` are translated.
 */
export function hasUnreadWords(tokens: Token[], expression: TimeExpression): boolean {
  const hasHour = (expression.time ?? expression.dayPart) !== undefined;
  const readTokens = new Set<Token | undefined>(expression.tokens);
  const dueRuns = splitRuns(tokens).filter((run) => run.some((token) => readTokens.has(token)));
  const unreadTokens = new Set(dueRuns.flat().filter((token) => !readTokens.has(token)));

  return tokens.some((token, index) => {
    const nextToken = tokens[index + 1];
    const isModifier = token.value === '<modifier>' && readTokens.has(nextToken);
    const isVagueTime = token.value === '<vagueTime>' && !hasHour;
    return (
      unreadTokens.has(token) &&
      (isModifier || isVagueTime || isDateOrTimePart(token, tokens[index - 1]?.value, nextToken?.value))
    );
  });
}
