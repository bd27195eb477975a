/** For vectors of unit length, this is their cosine similarity. */
export function computeDotProduct(left: Float32Array, right: Float32Array): number {
  let sum = 0;
  for (let index = 0; index < left.length; index += 1) {
    sum += (left[index] ?? 0) * (right[index] ?? 0);
  }
  return sum;
}

/** Scales `vector` to unit length. */
export function normalizeVector(vector: Float32Array): Float32Array {
  const length = Math.sqrt(computeDotProduct(vector, vector));
  return vector.map((component) => component / length);
}

export function subtractVectors(left: Float32Array, right: Float32Array): Float32Array {
  return left.map((component, index) => component - (right[index] ?? 0));
}

export function averageVectors(vectors: Float32Array[]): Float32Array {
  return Float32Array.from(
    { length: vectors[0]?.length ?? 0 },
    (_, index) => vectors.reduce((sum, vector) => sum + (vector[index] ?? 0), 0) / vectors.length,
  );
}
