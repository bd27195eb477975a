// `npm run generate:topics` embeds topicDescriptions.json ahead of time, so that no server start pays for it.
import { createHash } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { createEncoder, type Encoder } from '../src/adapters/ai/embeddings/encoder.ts';
import { averageVectors } from '../src/adapters/ai/embeddings/vectors.ts';
import topicDescriptions from '../src/adapters/ai/tagging/topicDescriptions.json' with { type: 'json' };

function encodeVector(vector: Float32Array): string {
  return Buffer.from(vector.buffer).toString('base64');
}

async function computeCentroid(encoder: Encoder, descriptions: string[]): Promise<Float32Array> {
  const embeddings: Float32Array[] = [];
  for (const description of descriptions) {
    const embedding = await encoder.embedText(description);
    if (!embedding) {
      throw new Error(`description "${description}" is not recognized as English`);
    }
    embeddings.push(embedding);
  }
  return averageVectors(embeddings);
}

const encoder = createEncoder();
const centroids = new Map<string, Float32Array>();
for (const [topicId, descriptions] of Object.entries(topicDescriptions)) {
  centroids.set(topicId, await computeCentroid(encoder, descriptions));
}
await encoder.close();

const generated = {
  descriptionsHash: createHash('sha256').update(JSON.stringify(topicDescriptions)).digest('hex'),
  meanVector: encodeVector(averageVectors([...centroids.values()])),
  centroids: Object.fromEntries([...centroids].map(([topicId, centroid]) => [topicId, encodeVector(centroid)])),
};
await writeFile(
  new URL('../src/adapters/ai/tagging/topicVectors.generated.json', import.meta.url),
  `${JSON.stringify(generated, null, 2)}\n`,
);
