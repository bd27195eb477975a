import type { ImportJob } from '@save-search/contract';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../ui';
import { DONE_ICON, FAILED_ICON } from './importIcons';

function describeOutcome({ status, imported, skipped, overLimit }: ImportJob, t: TFunction): string {
  if (status === 'failed') {
    return t('imports.progress.failed');
  }
  return overLimit > 0
    ? t('imports.progress.summaryOverLimit', { imported, overLimit })
    : t('imports.progress.summary', { imported, skipped });
}

export function EarlierImportRow({ job, onPress }: { job: ImportJob; onPress: () => void }): ReactElement {
  const { t } = useTranslation();

  return (
    <ListRow
      {...(job.status === 'failed' ? FAILED_ICON : DONE_ICON)}
      title={job.fileName ?? t(`imports.sources.${job.source}.name`)}
      subtitle={describeOutcome(job, t)}
      onPress={onPress}
    />
  );
}
