import type { Automation, ReceiptMonth, ReceiptRow } from '@save-search/contract';
import { useState, type ReactElement } from 'react';
import { useAccount } from '../../../data/hooks/useAccount';
import {
  Column,
  ListCell,
  RefreshControl,
  sizes,
  spacing,
  useBottomInset,
  useFormatter,
  VirtualList,
} from '../../../ui';
import { RowEditorSheet } from '../editor/RowEditorSheet';
import { MonthCard } from './MonthCard';
import { selectInitialMonth, toMonthKey } from './months';
import { FlaggedRowsBanner, StatusBanner } from './TableBanners';
import { ColumnHeadings, TableRow } from './TableRow';
import { TableSettings } from './TableSettings';
import { EmptyTable, RowsStatus } from './TableStates';
import { useReceiptRows } from './useReceiptRows';

interface ReceiptTableProps {
  automation: Automation;
  months: ReceiptMonth[];
  onRefresh: () => Promise<unknown>;
}

export function ReceiptTable({ automation, months, onRefresh }: ReceiptTableProps): ReactElement {
  const { toDateTime } = useFormatter();
  const bottomInset = useBottomInset();
  const [selectedMonth, setSelectedMonth] = useState<string | null>(null);
  const [isReviewing, setIsReviewing] = useState(false);
  const [editedRow, setEditedRow] = useState<ReceiptRow | null>(null);

  const reviewableRowCount = useAccount().plan === 'premium' ? automation.flaggedRowCount : 0;
  if (isReviewing && reviewableRowCount === 0) {
    setIsReviewing(false);
  }

  const currentMonth = toMonthKey(toDateTime(Date.now()));
  const month = selectedMonth ?? selectInitialMonth(months, currentMonth);
  const rowsResult = useReceiptRows(automation.id, isReviewing ? { filter: 'flagged' } : { month });
  const rows = rowsResult.data ?? [];
  const isEmpty = months.length === 0;

  const header = (
    <Column gap="md">
      <StatusBanner automation={automation} />
      <FlaggedRowsBanner rowCount={reviewableRowCount} isReviewing={isReviewing} onChange={setIsReviewing} />
      {!isEmpty && !isReviewing && (
        <MonthCard months={months} selectedMonth={month} currentMonth={currentMonth} onSelectMonth={setSelectedMonth} />
      )}
      {rows.length > 0 && <ColumnHeadings />}
    </Column>
  );
  const footer = (
    <Column gap="md" style={{ paddingTop: spacing.md, paddingBottom: bottomInset }}>
      {isEmpty ? <EmptyTable automation={automation} /> : <RowsStatus result={rowsResult} month={month} />}
      <TableSettings automation={automation} />
    </Column>
  );

  return (
    <>
      <VirtualList
        data={rows}
        keyExtractor={(row) => row.id}
        renderItem={({ item: row, index }) => (
          <ListCell isFirst={index === 0} isLast={index === rows.length - 1}>
            <TableRow row={row} onPress={() => setEditedRow(row)} />
          </ListCell>
        )}
        onEndReached={
          rowsResult.hasNextPage ? () => void rowsResult.fetchNextPage({ cancelRefetch: false }) : undefined
        }
        refreshControl={
          <RefreshControl onRefresh={() => Promise.all([onRefresh(), rowsResult.refetch({ throwOnError: true })])} />
        }
        ListHeaderComponent={header}
        ListFooterComponent={footer}
        contentContainerStyle={{ paddingHorizontal: sizes.screenMargin }}
      />
      <RowEditorSheet row={editedRow} onClose={() => setEditedRow(null)} />
    </>
  );
}
