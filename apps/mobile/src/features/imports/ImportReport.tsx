import type { ImportDetail, SkippedRecord, SkipReason } from '@save-search/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Column,
  Footnote,
  ListCell,
  RetryBanner,
  RowListSkeleton,
  SectionHeading,
  sizes,
  spacing,
  Text,
  useFormatter,
  VirtualList,
} from '../../ui';
import { ImportCard } from './ImportCard';
import { OverLimitCard } from './OverLimitCard';
import { SkipReasonPicker } from './SkipReasonPicker';
import { SourceInstructions } from './SourceInstructions';
import { isImportActive, useSkippedRecords } from './useImports';

/** An import's counts and, once it has ended, the records that it skipped for the selected reason. */
export function ImportReport({ job }: { job: ImportDetail }): ReactElement {
  const { t } = useTranslation();
  const [selectedReason, setSelectedReason] = useState<SkipReason>();
  const reason = isImportActive(job) ? undefined : (selectedReason ?? job.skipCounts[0]?.reason);
  const { data: records = [], isFetching, isError, hasNextPage, fetchNextPage } = useSkippedRecords(job.id, reason);

  function loadNextPage(): void {
    if (hasNextPage || isError) {
      void fetchNextPage({ cancelRefetch: false });
    }
  }

  return (
    <VirtualList
      data={records}
      keyExtractor={(record) => String(record.recordIndex)}
      renderItem={({ item, index }) => (
        <ListCell isFirst={index === 0} isLast={index === records.length - 1}>
          <SkippedRecordRow record={item} />
        </ListCell>
      )}
      onEndReached={loadNextPage}
      ListHeaderComponent={
        <Column gap="md" style={styles.header}>
          <ImportCard job={job} />
          {job.imported > 0 && <Footnote text={t('imports.progress.searchable')} style={styles.footnote} />}
          <OverLimitCard job={job} />
          {job.status === 'failed' && job.total === 0 && (
            <Column>
              <SectionHeading title={t('imports.instructionsHeading')} />
              <SourceInstructions source={job.source} />
            </Column>
          )}
          {reason && (
            <SkipReasonPicker skipCounts={job.skipCounts} selectedReason={reason} onSelect={setSelectedReason} />
          )}
        </Column>
      }
      ListFooterComponent={
        <Column style={styles.footer}>
          {isFetching && <RowListSkeleton count={2} />}
          {isError && !isFetching && <RetryBanner message={t('imports.skipped.loadFailed')} onRetry={loadNextPage} />}
        </Column>
      }
      contentContainerStyle={styles.content}
    />
  );
}

function SkippedRecordRow({ record }: { record: SkippedRecord }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const title = record.title || record.url || t('imports.skipped.untitled', { position: record.recordIndex + 1 });
  const subtitle = record.url && record.url !== title ? record.url : formatDate(record.createdAt);

  return (
    <Column accessible style={styles.row}>
      <Text variant="cardTitle" font="regular" numberOfLines={2}>
        {title}
      </Text>
      <Text variant="caption" color="secondary" numberOfLines={1}>
        {subtitle}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: sizes.screenMargin, paddingBottom: spacing.md },
  header: { paddingBottom: spacing.md },
  footnote: { marginTop: -spacing.xs },
  footer: { paddingVertical: spacing.sm },
  row: { paddingHorizontal: spacing.lg, paddingVertical: 10 },
});
