import { TAXONOMIES } from '@save-search/locales/taxonomy';
import type { Embedding, TaggingRequest } from '../aiService.ts';
import { computeDotProduct } from '../embeddings/vectors.ts';
import { getPhraseWeight, listPhraseForms, type PhraseWeights } from './phrases.ts';
import { isAmbiguousName } from './tagNames.ts';
import { centerEmbedding } from './topicVectors.ts';

const MAX_USER_TAG_COUNT = 3;
/** The cosine similarity of centered embeddings. */
const MIN_EXAMPLE_SIMILARITY = 0.55;
/** Shorter names ("go", "it", "us") are also common words. */
const MIN_MENTIONED_NAME_LENGTH = 3;

function computeExampleSimilarity(centeredEmbedding: Embedding, examples: Embedding[]): number {
  return Math.max(0, ...examples.map((example) => computeDotProduct(centeredEmbedding, centerEmbedding(example))));
}

function selectTagsByExamples({ embedding, existingTags }: TaggingRequest): string[] {
  if (!embedding) {
    return [];
  }
  const centeredEmbedding = centerEmbedding(embedding);
  return existingTags
    .map(({ name, examples }) => ({ name, similarity: computeExampleSimilarity(centeredEmbedding, examples) }))
    .filter(({ similarity }) => similarity >= MIN_EXAMPLE_SIMILARITY)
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
