import {
  MAX_IMPORT_RECORD_COUNT,
  MAX_ZIP_ENTRY_COUNT,
  MAX_ZIP_EXPANDED_GIGABYTES,
  type ImportJob,
} from '@save-search/contract';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, Column, Icon, Row, Spinner, Text, useFormatter } from '../../ui';
import { DONE_ICON, FAILED_ICON, SOURCE_ICONS } from './importIcons';
import { StatusHeader } from './StatusHeader';

interface ImportCardProps {
  job: ImportJob;
  onPress?: () => void;
}

const LIMITS = {
  recordCount: MAX_IMPORT_RECORD_COUNT,
  entryCount: MAX_ZIP_ENTRY_COUNT,
  gigabytes: MAX_ZIP_EXPANDED_GIGABYTES,
};

export function ImportCard({ job, onPress }: ImportCardProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Card gap="md" onPress={onPress}>
      <ImportStatus job={job} onPress={onPress} />
      {job.errorCode && <Text variant="bodySmall">{t(`imports.errors.${job.errorCode}`, LIMITS)}</Text>}
      {job.total > 0 && (
        <Row wrap gap="sm" align="flex-start">
          <Counter label={t('imports.progress.imported')} value={job.imported} />
          <Counter label={t('imports.progress.skipped')} value={job.skipped} />
          <Counter label={t('imports.progress.total')} value={job.total} />
        </Row>
      )}
    </Card>
  );
}

function ImportStatus({ job, onPress }: ImportCardProps): ReactElement {
  const { t } = useTranslation();
  const activeProps = { ...SOURCE_ICONS[job.source], subtitle: t('imports.progress.canLeave') };
  const endedProps = {
    subtitle: job.fileName ?? t(`imports.sources.${job.source}.name`),
    indicator: onPress && <Icon icon={ChevronRight} size={18} color="secondary" />,
  };

  switch (job.status) {
    case 'uploaded':
      return <StatusHeader {...activeProps} title={t('imports.progress.reading')} indicator={<Spinner size={18} />} />;
    case 'running': {
      const fraction = (job.imported + job.skipped + job.overLimit) / job.total;
      return <StatusHeader {...activeProps} title={t(`imports.sources.${job.source}.running`)} fraction={fraction} />;
    }
    case 'done':
      return <StatusHeader {...endedProps} {...DONE_ICON} title={t('imports.progress.done')} />;
    case 'failed':
      return <StatusHeader {...endedProps} {...FAILED_ICON} title={t('imports.progress.failed')} />;
  }
}

function Counter({ label, value }: { label: string; value: number }): ReactElement {
  const { formatNumber } = useFormatter();

  return (
    <Column accessible style={styles.counter}>
      <Text variant="title">{formatNumber(value)}</Text>
      <Text variant="caption" color="secondary">
        {label}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({ counter: { flexGrow: 1, minWidth: '28%' } });
