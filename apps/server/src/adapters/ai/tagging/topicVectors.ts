import type { TopicId } from '@save-search/locales/taxonomy';
import type { Embedding } from '../aiService.ts';
import { computeDotProduct, normalizeVector, subtractVectors } from '../embeddings/vectors.ts';
import generated from './topicVectors.generated.json' with { type: 'json' };

function decodeVector(base64: string): Float32Array {
  return new Float32Array(Uint8Array.from(Buffer.from(base64, 'base64')).buffer);
}

const meanVector = decodeVector(generated.meanVector);
const topicVectors = new Map(
  Object.entries(generated.centroids).map(([topicId, centroid]) => [topicId, centerEmbedding(decodeVector(centroid))]),
);

/** Removes the component that all texts share, so that unrelated texts have a similarity near 0. */
export function centerEmbedding(embedding: Embedding): Embedding {
  return normalizeVector(subtractVectors(embedding, meanVector));
}

/** `none` stands for texts that are about nothing in particular. */
export function computeTopicSimilarity(topicId: TopicId | 'none', centeredEmbedding: Embedding): number {
  const topicVector = topicVectors.get(topicId);
  if (!topicVector) {
    throw new Error(`topicId ${topicId} has no vector; run npm run generate:topics`);
  }
  return computeDotProduct(topicVector, centeredEmbedding);
}
