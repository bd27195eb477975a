import {
  correctKeyword,
  getMaxTypoCount,
  listTypoFragments,
  resolveKeyword,
  type Keyword,
  type SearchTerm,
  type LibraryVocabulary,
} from '@save-search/text';
import { sql } from 'kysely';
import type { Transaction } from '../../database/database.ts';
import { LIBRARY_SIZE_WORD } from '../indexing/lexemes.ts';

/** Sorts after every character of a word. */
const LAST_CODE_POINT = '\u{10FFFF}';
const LATIN_LETTERS = [...'abcdefghijklmnopqrstuvwxyz'];

interface TermRow {
  word: string;
  itemCount: number;
}

function toVocabulary(rows: TermRow[]): LibraryVocabulary {
  return new Map(rows.map(({ word, itemCount }) => [word, itemCount]));
}

/** Reads the library's size, and the user's words that are a keyword's spelling or start with one of its roots. */
async function readMatchCandidates(transaction: Transaction, keywords: Keyword[]): Promise<LibraryVocabulary> {
  const words = [LIBRARY_SIZE_WORD, ...keywords.flatMap((keyword) => keyword.spellings)];
  const roots = keywords.flatMap((keyword) => keyword.roots);
  const lowerBounds = [...words, ...roots];
  const upperBounds = [...words, ...roots.map((root) => root + LAST_CODE_POINT)];
  // OFFSET 0 makes each range one index scan, whatever the planner estimates for the user's vocabulary.
  const { rows } = await sql<TermRow>`
    SELECT term.* FROM unnest(${lowerBounds}::text[], ${upperBounds}::text[]) AS range (lower_bound, upper_bound),
      LATERAL (SELECT word, item_count FROM search_terms WHERE word BETWEEN lower_bound AND upper_bound OFFSET 0) AS term
  `.execute(transaction);
  return toVocabulary(rows);
}

/** Lists the words that one typo in the first letter turns into `word`. */
function listFirstLetterEdits(word: string): string[] {
  const [first = '', second = '', ...rest] = word;
  const ending = rest.join('');
  const insertionsAndSubstitutions = LATIN_LETTERS.flatMap((letter) => [letter + word, letter + second + ending]);
  return [second + ending, second + first + ending, ...insertionsAndSubstitutions];
}

/** Reads the user's words that may be near enough to `word` to correct it. */
async function readCorrectionCandidates(transaction: Transaction, word: string): Promise<LibraryVocabulary> {
  const [firstLetter = ''] = word;
  const patterns = listTypoFragments(word).map((fragment) => `%${fragment}%`);
  // A transposition is one typo and two Levenshtein edits.
  const maxDistance = getMaxTypoCount(word) + 1;
  // The subquery tests thousands of words. Without `item_count`, it reads only the index.
  const { rows } = await sql<TermRow>`
    SELECT word, item_count FROM search_terms
    WHERE word = ANY(${listFirstLetterEdits(word)}::text[] || ARRAY(
      SELECT word FROM search_terms
      WHERE word >= ${firstLetter} AND word < ${firstLetter + LAST_CODE_POINT} AND word LIKE ANY(${patterns})
        AND levenshtein_less_equal(word, ${word}, ${maxDistance}) <= ${maxDistance}
    ))
  `.execute(transaction);
  return toVocabulary(rows);
}

async function findCorrection(transaction: Transaction, keyword: Keyword): Promise<SearchTerm | null> {
  if (getMaxTypoCount(keyword.word) === 0) {
    return null;
  }
  return correctKeyword(keyword, await readCorrectionCandidates(transaction, keyword.word));
}

/** Resolves `keywords` against the library of the transaction's user. A keyword that matches nothing has no term. */
export async function resolveTerms(
  transaction: Transaction,
  keywords: Keyword[],
): Promise<{ terms: SearchTerm[]; libraryItemCount: number }> {
  const vocabulary = await readMatchCandidates(transaction, keywords);
  const terms: SearchTerm[] = [];
  for (const keyword of keywords) {
    const term = resolveKeyword(keyword, vocabulary) ?? (await findCorrection(transaction, keyword));
    if (term) {
      terms.push(term);
    }
  }
  return { terms, libraryItemCount: vocabulary.get(LIBRARY_SIZE_WORD) ?? 0 };
}
