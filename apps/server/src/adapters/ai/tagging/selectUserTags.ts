import { TAXONOMIES } from '@save-search/locales/taxonomy';
import type { Embedding, TaggingRequest } from '../aiService.ts';
import { computeDotProduct } from '../embeddings/vectors.ts';
import { getPhraseWeight, listPhraseForms, LONG_TEXT_LENGTH, type PhraseWeights } from './phrases.ts';
import { isAmbiguousName } from './tagNames.ts';
import { centerEmbedding } from './topicVectors.ts';

const MAX_USER_TAG_COUNT = 3;
/** The cosine similarity of centered embeddings. Unrelated long texts are more alike than unrelated short ones. */
const MIN_EXAMPLE_SIMILARITY = { shortText: 0.45, longText: 0.6 };
/** A further tag needs this share of the best tag's similarity. */
const MIN_SHARE_OF_BEST_SIMILARITY = 0.95;
/** Averaging over several examples keeps one chance resemblance from applying a tag. */
const NEAREST_EXAMPLE_COUNT = 2;
/** Shorter names ("go", "it", "us") are also common words. */
const MIN_MENTIONED_NAME_LENGTH = 3;

function computeExampleSimilarity(centeredEmbedding: Embedding, examples: Embedding[]): number {
  const similarities = examples
    .map((example) => computeDotProduct(centeredEmbedding, centerEmbedding(example)))
    .sort((left, right) => right - left)
    .slice(0, NEAREST_EXAMPLE_COUNT);
  return similarities.reduce((mean, similarity) => mean + similarity / similarities.length, 0);
}

function selectTagsByExamples({ embedding, existingTags, text }: TaggingRequest): string[] {
  if (!embedding) {
    return [];
  }
  const centeredEmbedding = centerEmbedding(embedding);
  const tags = existingTags.map(({ name, examples }) => ({
    name,
    similarity: computeExampleSimilarity(centeredEmbedding, examples),
  }));
  const minSimilarity = Math.max(
    text.length >= LONG_TEXT_LENGTH ? MIN_EXAMPLE_SIMILARITY.longText : MIN_EXAMPLE_SIMILARITY.shortText,
    ...tags.map(({ similarity }) => similarity * MIN_SHARE_OF_BEST_SIMILARITY),
  );
  return tags
    .filter(({ similarity }) => similarity >= minSimilarity)
    .sort((left, right) => right.similarity - left.similarity)
    .map(({ name }) => name);
}

function selectMentionedTags({ existingTags, locale }: TaggingRequest, weights: PhraseWeights): string[] {
  const taxonomy = TAXONOMIES[locale];
  return existingTags
    .map(({ name }) => name)
    .filter((name) => name.length >= MIN_MENTIONED_NAME_LENGTH)
    .filter((name) => getPhraseWeight(listPhraseForms(name, taxonomy), weights) === 1)
    .filter((name) => !isAmbiguousName(name, taxonomy) && !isAmbiguousName(name, TAXONOMIES.en));
}

/** Returns the user's tags that the item names prominently, then those whose examples it resembles. */
export function selectUserTags(request: TaggingRequest, weights: PhraseWeights): string[] {
  const names = new Set([...selectMentionedTags(request, weights), ...selectTagsByExamples(request)]);
  return [...names].slice(0, MAX_USER_TAG_COUNT);
}
