import { useNavigation } from '@react-navigation/native';
import { IMPORT_SOURCES, type ImportJob, type ImportSource } from '@save-search/contract';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { Fragment, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../data/hooks/useIsOffline';
import { Banner, Header, ListRow, ListSection, RefreshControl, RetryBanner, RowListSkeleton, Screen } from '../../ui';
import { EarlierImportRow } from './EarlierImportRow';
import { ImportCard } from './ImportCard';
import { SOURCE_ICONS } from './importIcons';
import { OverLimitCard } from './OverLimitCard';
import { SourceSheet } from './SourceSheet';
import { UploadCard } from './UploadCard';
import { isImportActive, useImports } from './useImports';
import { useImportUpload, type ImportRequest } from './useImportUpload';

export function ImportScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const imports = useImports();
  const upload = useImportUpload();
  const [selectedSource, setSelectedSource] = useState<ImportSource | null>(null);

  const jobs = imports.data?.imports ?? [];
  // The import that this screen started keeps its card after it ends, to show the result.
  const currentJobs = jobs.filter((job) => isImportActive(job) || job.id === upload.mutation.data?.id);
  const earlierJobs = jobs.filter((job) => !currentJobs.includes(job));

  function startImport(request: ImportRequest): void {
    setSelectedSource(null);
    upload.mutation.mutate(request);
  }

  function openDetail(job: ImportJob): void {
    navigation.navigate('ImportDetail', { importId: job.id });
  }

  return (
    <Screen
      header={<Header leading="menu" title={t('drawer.import')} />}
      refreshControl={<RefreshControl onRefresh={imports.refetch} />}
    >
      {isOffline && <Banner icon={CloudOff} message={t('imports.offline')} />}
      <UploadCard {...upload} />
      {currentJobs.map((job) => (
        <Fragment key={job.id}>
          <ImportCard job={job} onPress={() => openDetail(job)} />
          <OverLimitCard job={job} />
        </Fragment>
      ))}

      <SourceList onSelect={setSelectedSource} />

      {imports.isPending && <RowListSkeleton count={1} />}
      {imports.isError && !isOffline && <RetryBanner message={t('imports.listFailed')} onRetry={imports.refetch} />}
      {earlierJobs.length > 0 && (
        <ListSection title={t('imports.earlierHeading')}>
          {earlierJobs.map((job) => (
            <EarlierImportRow key={job.id} job={job} onPress={() => openDetail(job)} />
          ))}
        </ListSection>
      )}

      <SourceSheet
        source={selectedSource}
        isUploading={upload.mutation.isPending}
        onChoose={startImport}
        onClose={() => setSelectedSource(null)}
      />
    </Screen>
  );
}

function SourceList({ onSelect }: { onSelect: (source: ImportSource) => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <ListSection title={t('imports.sourcesHeading')}>
      {IMPORT_SOURCES.map((source) => (
        <ListRow
          key={source}
          {...SOURCE_ICONS[source]}
          title={t(`imports.sources.${source}.name`)}
          subtitle={t(`imports.sources.${source}.formats`)}
          onPress={() => onSelect(source)}
        />
      ))}
    </ListSection>
  );
}
