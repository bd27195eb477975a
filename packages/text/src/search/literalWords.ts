import { splitWords } from './tokenizer.ts';

/** Matches `"the who"`, also before its closing quote is typed. */
export const QUOTED_TEXT = /["“„«][^"“”»]*["“”»]?/g;
/** These differ from a stop word only by an accent: the German "über", the English "the". */
const STOP_WORD_HOMOGRAPHS = ['uber', 'thé'];

/** Returns the normalized words of `text` that are searched for even if they are stop words. */
export function listLiteralWords(text: string): string[] {
  const homographs = text.split(/\s+/).filter((token) => STOP_WORD_HOMOGRAPHS.includes(token.toLowerCase()));
  return [...(text.match(QUOTED_TEXT) ?? []), ...homographs].flatMap(splitWords);
}
