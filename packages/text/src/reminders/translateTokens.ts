import { findPhraseAt, isNumber, NUMBER_WILDCARD, parsePhrases, type Phrase } from './phrases.ts';
import type { Token } from './tokens.ts';
import type { Vocabulary } from './vocabularies/vocabulary.ts';

/** Stands for a word that says nothing about time. chrono-node would read "sun cream" or "mon père" as a weekday. */
export const OTHER_WORD = '<other>';

/** "{n}", "{nn}", "{n-1}" */
const PLACEHOLDER_PATTERN = /\{[^}]+\}/g;
/** Speakers of every language also write "5pm". */
const UNIVERSAL_PHRASES = { am: 'am, a.m.', pm: 'pm, p.m.' };

interface Rule extends Phrase {
  template: string;
}

interface Rules {
  numberRules: Rule[];
  phraseRules: Rule[];
}

const rulesCache = new Map<Vocabulary, Rules>();

function parseRules(phrasesByTemplate: Record<string, string>): Rule[] {
  return Object.entries(phrasesByTemplate).flatMap(([template, phraseList]) =>
    parsePhrases(phraseList).map(({ words }) => ({ words, template })),
  );
}

function getRules(vocabulary: Vocabulary): Rules {
  const rules = rulesCache.get(vocabulary) ?? {
    numberRules: parseRules(vocabulary.numbers),
    phraseRules: [...parseRules(vocabulary.phrases), ...parseRules(UNIVERSAL_PHRASES)],
  };
  rulesCache.set(vocabulary, rules);
  return rules;
}

function fillTemplate({ template, words }: Rule, matchedTokens: Token[]): string {
  const numbers = matchedTokens.filter((_, index) => words[index] === NUMBER_WILDCARD).map(({ value }) => value);
  return template.replace(PLACEHOLDER_PATTERN, (placeholder) => {
    const number = numbers.shift() ?? '';
    switch (placeholder) {
      case '{nn}':
        return number.padStart(2, '0');
      case '{n-1}':
        return number === '1' ? '12' : String(Number(number) - 1);
      case '{60-n}':
        return String(60 - Number(number)).padStart(2, '0');
      default:
        return number;
    }
  });
}

function applyRules(tokens: Token[], rules: Rule[], getFallbackValue: (token: Token) => string): Token[] {
  const translatedTokens: Token[] = [];
  let nextIndex = 0;
  for (const [index, token] of tokens.entries()) {
    if (index < nextIndex) {
      continue;
    }
    const rule = findPhraseAt(tokens, index, rules);
    nextIndex = index + (rule?.words.length ?? 1);
    const matchedTokens = tokens.slice(index, nextIndex);
    const translation = rule ? fillTemplate(rule, matchedTokens) : getFallbackValue(token);
    const end = Math.max(...matchedTokens.map((matchedToken) => matchedToken.end));
    const source = { start: token.start, end, isPhrase: matchedTokens.length > 1 };
    translatedTokens.push(...translation.split(' ').map((value) => ({ ...source, value })));
  }
  return translatedTokens;
}

/**
 * Translates `tokens` into English words, numbers and markers, each with the span of its source phrase:
 * "llamar pasado mañana" becomes "<other> in 2 days". chrono-node's own locales misread many everyday phrases.
 */
export function translateTokens(tokens: Token[], vocabulary: Vocabulary): Token[] {
  const { numberRules, phraseRules } = getRules(vocabulary);
  const tokensWithDigits = applyRules(tokens, numberRules, ({ value }) => value);
  return applyRules(tokensWithDigits, phraseRules, (token) => (isNumber(token) ? token.value : OTHER_WORD));
}
