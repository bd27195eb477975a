import { TAXONOMIES, TOPIC_IDS, type Taxonomy, type TopicId } from '@save-search/locales/taxonomy';
import type { Embedding } from '../aiService.ts';
import { countKeyphraseMatches } from './keyphrases.ts';
import { LONG_TEXT_LENGTH, type PhraseWeights } from './phrases.ts';
import { centerEmbedding, computeTopicSimilarity } from './topicVectors.ts';

const MAX_TOPIC_COUNT = 3;
/** A further topic needs this share of the best topic's score. */
const MIN_SHARE_OF_BEST_SCORE = 0.6;

/** On the scale of cosine similarity. */
const MIN_SEMANTIC_SCORE = 0.25;
const SCORE_PER_KEYPHRASE_MATCH = 0.15;
const MAX_SCORED_MATCH_COUNT = 2;
/** A long text is rarely about a topic without using any of its keyphrases. */
const LONG_TEXT_NO_MATCH_SCORE = -0.15;

/** Without an embedding, a topic needs one keyphrase in the title, or the same weight in the text. */
const MIN_MATCH_COUNT = 1;

function selectBestTopics(scoreTopic: (topicId: TopicId) => number, minScore: number): TopicId[] {
  const topics = TOPIC_IDS.map((topicId) => ({ topicId, score: scoreTopic(topicId) }));
  const bestScore = Math.max(...topics.map(({ score }) => score));
  return topics
    .filter(({ score }) => score >= minScore && score >= bestScore * MIN_SHARE_OF_BEST_SCORE)
    .sort((left, right) => right.score - left.score)
    .slice(0, MAX_TOPIC_COUNT)
    .map(({ topicId }) => topicId);
}

/** Returns the confident topics of an English item, best first. */
export function selectTopicsByEmbedding(embedding: Embedding, weights: PhraseWeights, textLength: number): TopicId[] {
  const noMatchScore = textLength >= LONG_TEXT_LENGTH ? LONG_TEXT_NO_MATCH_SCORE : 0;
  const centeredEmbedding = centerEmbedding(embedding);
  const minScore = Math.max(MIN_SEMANTIC_SCORE, computeTopicSimilarity('none', centeredEmbedding));
  return selectBestTopics((topicId) => {
    const matchCount = Math.min(countKeyphraseMatches(topicId, TAXONOMIES.en, weights), MAX_SCORED_MATCH_COUNT);
    const keyphraseScore = matchCount > 0 ? matchCount * SCORE_PER_KEYPHRASE_MATCH : noMatchScore;
    return computeTopicSimilarity(topicId, centeredEmbedding) + keyphraseScore;
  }, minScore);
}

/** Returns the confident topics of an item in the language of one of `taxonomies`, best first. */
export function selectTopicsByKeyphrases(taxonomies: Taxonomy[], weights: PhraseWeights): TopicId[] {
  return selectBestTopics(
    (topicId) => Math.max(...taxonomies.map((taxonomy) => countKeyphraseMatches(topicId, taxonomy, weights))),
    MIN_MATCH_COUNT,
  );
}
