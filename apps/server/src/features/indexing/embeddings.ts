import type { Embedding } from '../../adapters/ai/aiService.ts';

const INT8_MAX = 127;

/** Quantizes `embedding` to one signed byte per dimension, scaled so that its largest component fills the range. */
export function encodeEmbedding(embedding: Embedding): Buffer {
  const scale = INT8_MAX / Math.max(...embedding.map(Math.abs));
  return Buffer.from(Int8Array.from(embedding, (component) => Math.round(component * scale)).buffer);
}

export function decodeEmbedding(bytes: Buffer): Embedding {
  const components = Float32Array.from(new Int8Array(bytes.buffer, bytes.byteOffset, bytes.length));
  const length = Math.hypot(...components);
  return components.map((component) => component / length);
}

/** Returns the cosine similarity to a result of `encodeEmbedding`, without the allocations of decoding it. */
export function computeSimilarity(queryEmbedding: Embedding, encodedEmbedding: Buffer): number {
  const components = new Int8Array(encodedEmbedding.buffer, encodedEmbedding.byteOffset, encodedEmbedding.length);
  let dotProduct = 0;
  let squaredLength = 0;
  for (let index = 0; index < components.length; index += 1) {
    const component = components[index] ?? 0;
    dotProduct += component * (queryEmbedding[index] ?? 0);
    squaredLength += component * component;
  }
  return dotProduct / Math.sqrt(squaredLength);
}
