import { createBatcher } from './batcher.ts';

it('groups the inputs that arrive during a batch, up to maxBatchSize', async () => {
  const batches: number[][] = [];
  const addInput = createBatcher<number>(2, async (inputs) => {
    batches.push(inputs);
  });

  await Promise.all([1, 2, 3, 4].map(addInput));

  expect(batches).toEqual([[1], [2, 3], [4]]);
});

it('rejects only the inputs of the batch that fails', async () => {
  const addInput = createBatcher<number>(2, async (inputs) => {
    if (inputs.includes(2)) {
      throw new Error('Input 2 is invalid');
    }
  });

  const results = await Promise.allSettled([1, 2, 3, 4].map(addInput));

  expect(results.map((result) => result.status)).toEqual(['fulfilled', 'rejected', 'rejected', 'fulfilled']);
});
