// `npm run generate:topics` embeds the topics ahead of time, which would otherwise take a minute at every start.
import { writeFile } from 'node:fs/promises';
import { TAXONOMIES, TOPIC_IDS } from '@save-search/locales/taxonomy';
import { createEncoder } from '../embeddings/encoder.ts';
import { averageVectors } from '../embeddings/vectors.ts';
import { listKeyphrases } from './keyphrases.ts';

function encodeVector(vector: Float32Array): string {
  return Buffer.from(vector.buffer).toString('base64');
}

const encoder = createEncoder();
const centroids = new Map<string, Float32Array>();
for (const topicId of TOPIC_IDS) {
  const embedding = await encoder.embedText(
    `This is about ${listKeyphrases(topicId, TAXONOMIES.en).join(' and the ')}`,
  );
  if (embedding) {
    centroids.set(topicId, embedding);
  }
}
await encoder.close();

const generated = {
  meanVector: encodeVector(averageVectors([...centroids.values()])),
  centroids: Object.fromEntries([...centroids].map(([topicId, centroid]) => [topicId, encodeVector(centroid)])),
};
await writeFile(new URL('./topicVectors.generated.json', import.meta.url), `${JSON.stringify(generated, null, 2)}\n`);
