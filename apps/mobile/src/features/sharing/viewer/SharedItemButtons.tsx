import { isVideo, type SharedItem } from '@save-search/contract';
import { useMutation } from '@tanstack/react-query';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiClient } from '../../../data/hooks/useEndpoint';
import { getTemporaryPath } from '../../../device/files';
import { Button, useErrorToast } from '../../../ui';
import { useDocumentViewer } from '../../detail/document/useDocumentViewer';
import { getFileName } from '../../detail/itemFiles';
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
  const openViewer = useDocumentViewer(item, t('sharing.sharedTag.noViewer'));
  const api = useApiClient();
  const showError = useErrorToast();
  const path = getTemporaryPath(item.id, getFileName(item));
  const download = useMutation({ mutationFn: () => api.downloadFile({ url, path }) });

  return (
    <Button
      icon={ExternalLink}
      label={isVideo(item) ? t('detail.document.play') : t('detail.document.open')}
      isLoading={download.isPending}
      onPress={() => download.mutate(undefined, { onSuccess: () => openViewer(path), onError: showError })}
    />
  );
}
