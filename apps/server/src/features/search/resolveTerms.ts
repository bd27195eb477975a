import {
  correctKeyword,
  getMaxTypoCount,
  resolveKeyword,
  type Keyword,
  type SearchTerm,
  type Vocabulary,
} from '@save-search/text';
import { sql, type RawBuilder } from 'kysely';
import type { Transaction } from '../../database/database.ts';
import { LIBRARY_SIZE_WORD } from '../indexing/lexemes.ts';

/** Sorts after every character of a word. */
const LAST_CODE_POINT = '\u{10FFFF}';
const LATIN_LETTERS = [...'abcdefghijklmnopqrstuvwxyz'];

/** Reads the user's words that are among `words`, or that start with one of `prefixes` and satisfy `condition`. */
async function readVocabulary(
  transaction: Transaction,
  { words, prefixes, condition = sql`true` }: { words: string[]; prefixes: string[]; condition?: RawBuilder<unknown> },
): Promise<Vocabulary> {
  const upperBounds = prefixes.map((prefix) => prefix + LAST_CODE_POINT);
  // OFFSET 0 makes each range one index scan, whatever the planner estimates for the user's vocabulary.
  const { rows } = await sql<{ word: string; itemCount: number }>`
    SELECT word, item_count FROM search_terms WHERE word = ANY(${words})
    UNION ALL
    SELECT term.* FROM unnest(${prefixes}::text[], ${upperBounds}::text[]) AS range (lower_bound, upper_bound),
      LATERAL (
        SELECT word, item_count FROM search_terms
        WHERE word >= lower_bound AND word < upper_bound AND ${condition} OFFSET 0
      ) AS term
  `.execute(transaction);
  return new Map(rows.map(({ word, itemCount }) => [word, itemCount]));
}

/** Lists the words that one typo in the first letter turns into `word`. */
function listFirstLetterEdits(word: string): string[] {
  const [first = '', second = '', ...rest] = word;
  const ending = rest.join('');
  const insertionsAndSubstitutions = LATIN_LETTERS.flatMap((letter) => [letter + word, letter + second + ending]);
  return [second + ending, second + first + ending, ...insertionsAndSubstitutions];
}

async function findCorrection(transaction: Transaction, keyword: Keyword): Promise<SearchTerm | null> {
  const maxTypoCount = getMaxTypoCount(keyword.word);
  if (maxTypoCount === 0) {
    return null;
  }
  // A transposition is one typo and two Levenshtein edits.
  const maxDistance = maxTypoCount + 1;
  const [firstLetter = ''] = keyword.word;
  const candidates = await readVocabulary(transaction, {
    words: listFirstLetterEdits(keyword.word),
    prefixes: [firstLetter],
    condition: sql`levenshtein_less_equal(word, ${keyword.word}, ${maxDistance}) <= ${maxDistance}`,
  });
  return correctKeyword(keyword, candidates);
}

/** Resolves `keywords` against the library of the transaction's user. A keyword that matches nothing has no term. */
export async function resolveTerms(
  transaction: Transaction,
  keywords: Keyword[],
): Promise<{ terms: SearchTerm[]; libraryItemCount: number }> {
  const vocabulary = await readVocabulary(transaction, {
    words: [LIBRARY_SIZE_WORD, ...keywords.flatMap((keyword) => keyword.spellings)],
    prefixes: keywords.flatMap((keyword) => keyword.roots),
  });
  const terms: SearchTerm[] = [];
  for (const keyword of keywords) {
    const term = resolveKeyword(keyword, vocabulary) ?? (await findCorrection(transaction, keyword));
    if (term) {
      terms.push(term);
    }
  }
  return { terms, libraryItemCount: vocabulary.get(LIBRARY_SIZE_WORD) ?? 0 };
}
