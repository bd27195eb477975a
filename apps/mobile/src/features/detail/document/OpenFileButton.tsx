import { isVideo, type ItemSummary } from '@save-search/contract';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, useFormatter } from '../../../ui';
import { useOpenFile } from './useOpenFile';

export function OpenFileButton({ item }: { item: ItemSummary }): ReactElement {
  const { t } = useTranslation();
  const { formatPercent } = useFormatter();
  const { openFile, downloadedFraction } = useOpenFile(item);

  if (downloadedFraction !== null) {
    const label = t('detail.document.downloading', { percent: formatPercent(downloadedFraction) });
    return <Button isLoading label={label} onPress={openFile} />;
  }
  if (isVideo(item)) {
    return <Button icon={Play} label={t('detail.document.play')} onPress={openFile} />;
  }
  return <Button icon={ExternalLink} label={t('detail.document.open')} onPress={openFile} />;
}
