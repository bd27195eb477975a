import type { ItemSummary } from '@save-search/contract';
import FileX from 'lucide-react-native/icons/file-x';
import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDownloadMedia } from '../../../data/hooks/useItemMedia';
import { useDevice } from '../../../device/DeviceProvider';
import { Column, EmptyState, ErrorState, Illustration, ProgressBar, spacing, Text, useFormatter } from '../../../ui';
import { getFileName } from '../itemFiles';
import { useOpenFile } from './useOpenFile';

/** Downloads the item's PDF and shows its pages. */
export function PdfPages({ item }: { item: ItemSummary }): ReactElement {
  const { t } = useTranslation();
  const { formatPercent } = useFormatter();
  const { files, PdfPreview } = useDevice();
  const { mutate: downloadMedia, data: path, error } = useDownloadMedia();
  const { openFile } = useOpenFile(item);
  const [downloadedFraction, setDownloadedFraction] = useState(0);
  const [isUnreadable, setIsUnreadable] = useState(false);
  const fileName = getFileName(item);

  const startDownload = useCallback(
    () => downloadMedia({ itemId: item.id, fileName, onProgress: setDownloadedFraction }),
    [downloadMedia, fileName, item.id],
  );
  useEffect(startDownload, [startDownload]);

  if (error) {
    return <ErrorState error={error} onRetry={startDownload} />;
  }
  if (isUnreadable) {
    return (
      <EmptyState
        illustration={<Illustration icon={FileX} tone="document" />}
        title={t('detail.document.previewFailed.title')}
        message={t('detail.document.previewFailed.message')}
        action={{ label: t('detail.document.open'), onPress: openFile }}
      />
    );
  }
  if (path === undefined) {
    const label = t('detail.document.downloading', { percent: formatPercent(downloadedFraction) });
    return (
      <Column flex={1} justify="center" gap="md" style={styles.progress}>
        <ProgressBar fraction={downloadedFraction} label={label} tone="document" />
        <Text variant="label" color="secondary" align="center">
          {label}
        </Text>
      </Column>
    );
  }
  return <PdfPreview uri={files.getUri(path)} onError={() => setIsUnreadable(true)} style={styles.pages} />;
}

const styles = StyleSheet.create({
  progress: { padding: 2 * spacing.xxl },
  pages: { flex: 1, backgroundColor: 'transparent' },
});
