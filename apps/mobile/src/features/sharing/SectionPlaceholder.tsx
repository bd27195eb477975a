import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { RetryBanner, RowListSkeleton, useErrorMessage } from '../../ui';

/** Stands for a part of a screen while its `query` is pending or has failed. */
export function SectionPlaceholder({ query }: { query: UseQueryResult }): ReactElement {
  const getErrorMessage = useErrorMessage();
  if (query.error) {
    return <RetryBanner message={getErrorMessage(query.error)} onRetry={() => void query.refetch()} />;
  }
  return <RowListSkeleton count={1} />;
}
