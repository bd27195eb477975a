import type { ImportJob } from '@save-search/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../navigation/routes';
import { useDrawerNavigation } from '../../navigation/useDrawerNavigation';
import { Button, ErrorState, Header, radii, RowListSkeleton, Screen, Skeleton, SkeletonBlock } from '../../ui';
import { SyncBanners } from '../sync/SyncBanners';
import { ImportReport } from './ImportReport';
import { isImportActive, useImportDetail } from './useImports';

export function ImportDetailScreen({ route }: ScreenProps<'ImportDetail'>): ReactElement {
  const { t } = useTranslation();
  const { data: job, error, refetch } = useImportDetail(route.params.importId);
  const header = <Header leading="back" title={t('drawer.import')} />;

  if (!job && error) {
    return (
      <Screen header={header}>
        <ErrorState error={error} onRetry={refetch} />
      </Screen>
    );
  }
  if (!job) {
    return (
      <Screen header={header}>
        <Skeleton>
          <SkeletonBlock height={134} radius={radii.card} />
        </Skeleton>
        <RowListSkeleton count={3} />
      </Screen>
    );
  }
  return (
    <Screen
      layout="fill"
      header={
        <>
          {header}
          <SyncBanners />
        </>
      }
      footer={!isImportActive(job) && <NextStepButton job={job} />}
    >
      <ImportReport job={job} />
    </Screen>
  );
}

function NextStepButton({ job }: { job: ImportJob }): ReactElement {
  const { t } = useTranslation();
  const openDrawerScreen = useDrawerNavigation();

  if (job.status === 'failed') {
    return <Button label={t('imports.chooseAnotherFile')} onPress={() => openDrawerScreen({ screen: 'Import' })} />;
  }
  return (
    <Button
      variant="tinted"
      label={t('imports.openLibrary')}
      onPress={() => openDrawerScreen({ screen: 'Library', params: {} })}
    />
  );
}
