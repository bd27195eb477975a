import { listReceiptMonthsEndpoint } from '@save-search/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ApiError } from '../../data/api/errors';
import { useEndpointQuery } from '../../data/hooks/useEndpoint';
import type { ScreenProps } from '../../navigation/routes';
import { ErrorState, Header, Screen } from '../../ui';
import { ExportButton } from './table/ExportButton';
import { ReceiptTable } from './table/ReceiptTable';
import { TableSkeleton } from './table/TableStates';
import { useAutomations } from './useAutomations';

export function ReceiptTableScreen({ route }: ScreenProps<'ReceiptTable'>): ReactElement {
  const { automationId } = route.params;
  const { t } = useTranslation();
  const list = useAutomations();
  const totals = useEndpointQuery(listReceiptMonthsEndpoint, { params: { id: automationId } });
  const automation = list.data?.automations.find(({ id }) => id === automationId);
  const refetchQueries = (): Promise<unknown> => Promise.all([list.refetch(), totals.refetch()]);

  if (!automation || !totals.data) {
    const error = list.error ?? totals.error ?? new ApiError('not_found', `Automation ${automationId} is not listed`);
    return (
      <Screen header={<Header leading="back" title={t('receipts.tableTitle')} />}>
        {list.isPending || totals.isPending ? <TableSkeleton /> : <ErrorState error={error} onRetry={refetchQueries} />}
      </Screen>
    );
  }

  const { triggerTagName, rowCount } = automation;
  const hasCustomTag = triggerTagName !== null && triggerTagName !== list.data?.suggestedTagName;
  const title = hasCustomTag ? triggerTagName : t('receipts.tableTitle');
  const exportButton = rowCount > 0 && <ExportButton automationId={automationId} title={title} />;
  return (
    <Screen layout="fill" header={<Header leading="back" title={title} actions={exportButton} />}>
      <ReceiptTable automation={automation} months={totals.data.months} onRefresh={refetchQueries} />
    </Screen>
  );
}
