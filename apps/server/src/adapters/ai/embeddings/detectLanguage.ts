import { eld } from 'eld/extrasmall';

/** A few words fit many languages almost equally well, so English is assumed at this share of the best score. */
const MIN_ENGLISH_SCORE_RATIO = 0.85;

/** Returns an ISO 639-1 code, or null for a text without words. */
export function detectLanguage(text: string): string | null {
  const result = eld.detect(text);
  const scores = result.getScores();
  const bestScore = scores[result.language];
  if (bestScore === undefined) {
    return null;
  }
  return (scores.en ?? 0) >= bestScore * MIN_ENGLISH_SCORE_RATIO ? 'en' : result.language;
}
