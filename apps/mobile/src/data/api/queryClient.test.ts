import { ApiError, OfflineError } from './errors';
import { createQueryClient, invalidateLiveQueries } from './queryClient';

it.each([
  ['invalidates a query that failed offline', new OfflineError('No response'), true],
  ['keeps a query whose resource does not exist', new ApiError('not_found', 'No such item'), false],
])('%s', async (_description, error, isInvalidated) => {
  const queryClient = createQueryClient();
  await queryClient.prefetchQuery({ queryKey: ['item'], queryFn: () => Promise.reject(error), gcTime: Infinity });
  const query = queryClient.getQueryCache().find({ queryKey: ['item'] });
  query.setState({ isInvalidated: false });

  await invalidateLiveQueries(queryClient);

  expect(query.state.isInvalidated).toBe(isInvalidated);
});
