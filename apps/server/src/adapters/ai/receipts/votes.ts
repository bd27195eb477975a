export interface Vote<Value> {
  value: Value;
  weight: number;
}

/** Sums the weights of each value. The result is in descending order of weight, and ties keep their input order. */
export function tallyVotes<Value>(votes: Vote<Value>[]): Vote<Value>[] {
  const weights = new Map<Value, number>();
  for (const { value, weight } of votes) {
    weights.set(value, (weights.get(value) ?? 0) + weight);
  }
  return [...weights]
    .map(([value, weight]) => ({ value, weight }))
    .sort((first, second) => second.weight - first.weight);
}
