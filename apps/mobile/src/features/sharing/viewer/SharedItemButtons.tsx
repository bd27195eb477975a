import { isVideo, type SharedItem } from '@save-search/contract';
import { useMutation } from '@tanstack/react-query';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiClient } from '../../../data/hooks/useEndpoint';
import { useDevice } from '../../../device/DeviceProvider';
import { getTemporaryPath } from '../../../device/files';
import { Button, useErrorToast, useToast } from '../../../ui';
import { getFileName, getMimeType } from '../../detail/itemFiles';
import { useOpenWebPage } from '../../detail/link/useOpenWebPage';
import { OpenMapButton } from '../../detail/location/OpenMapButton';

export function SharedItemButtons({ item }: { item: SharedItem }): ReactElement {
  const { t } = useTranslation();
  const openWebPage = useOpenWebPage();
  const { type, url, mediaUrl } = item;

  return (
    <>
      {type === 'location' && <OpenMapButton item={item} />}
      {type === 'document' && mediaUrl !== null && <OpenSharedFileButton item={item} url={mediaUrl} />}
      {url !== null && (
        <Button
          variant={type === 'link' ? 'primary' : 'secondary'}
          icon={ExternalLink}
          label={t('detail.link.openOriginal')}
          onPress={() => openWebPage(url)}
        />
      )}
    </>
  );
}

function OpenSharedFileButton({ item, url }: { item: SharedItem; url: string }): ReactElement {
  const { t } = useTranslation();
  const { documentViewer } = useDevice();
  const api = useApiClient();
  const showToast = useToast();
  const showError = useErrorToast();
  const path = getTemporaryPath(item.id, getFileName(item));
  const download = useMutation({ mutationFn: () => api.downloadFile({ url, path }) });

  function openViewer(): void {
    documentViewer
      .openDocument({ path, mimeType: getMimeType(item) })
      .catch(() => showToast({ message: t('sharing.sharedTag.noViewer'), isError: true }));
  }

  return (
    <Button
      icon={ExternalLink}
      label={isVideo(item) ? t('detail.document.play') : t('detail.document.open')}
      isLoading={download.isPending}
      onPress={() => download.mutate(undefined, { onSuccess: openViewer, onError: showError })}
    />
  );
}
