import { getPublicItemPath, setPublicLinkEndpoint, type ItemSummary } from '@save-search/contract';
import { removeLineTags } from '@save-search/text';
import { useMutation } from '@tanstack/react-query';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Link from 'lucide-react-native/icons/link';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '../../data/api/errors';
import { useApiClient } from '../../data/hooks/useEndpoint';
import { useRefreshLibrary } from '../../data/hooks/useSync';
import { useDevice } from '../../device/DeviceProvider';
import { Banner, Button, CopyField, ErrorBanner, Footnote, Sheet, useErrorToast, useToast } from '../../ui';
import { PublicLinkRow } from './PublicLinkRow';

interface ShareSheetProps {
  item: ItemSummary;
  isVisible: boolean;
  onClose: () => void;
}

export function ShareSheet({ item, ...sheetProps }: ShareSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={t('sharing.card.title')} {...sheetProps}>
      <ShareControls item={item} onClose={sheetProps.onClose} />
    </Sheet>
  );
}

function ShareControls({ item, onClose }: Omit<ShareSheetProps, 'isVisible'>): ReactElement {
  const { t } = useTranslation();
  const { serverUrl, share } = useDevice();
  const api = useApiClient();
  const refreshLibrary = useRefreshLibrary();
  const showToast = useToast();
  const showError = useErrorToast();
  const setLink = useMutation({
    mutationFn: (body: { isEnabled: boolean }) =>
      api.callEndpoint(setPublicLinkEndpoint, { params: { id: item.id }, body }),
    onSuccess: () => refreshLibrary.mutate(),
  });
  // The response arrives before the sync that updates `item`.
  const { publicSlug } = setLink.data ?? item;
  const url = publicSlug === null ? null : serverUrl + getPublicItemPath(publicSlug);

  function confirmRevocation(): void {
    onClose();
    showToast({ message: t('sharing.link.revoked') });
  }

  return (
    <>
      <PublicLinkRow
        hasLink={url !== null}
        isDisabled={setLink.isPending}
        onChange={(isEnabled) => setLink.mutate({ isEnabled })}
      />
      {url !== null && <CopyField value={url} copyLabel={t('sharing.link.copy')} />}
      <Footnote text={item.type === 'text' ? t('sharing.card.textPrivacy') : t('sharing.card.privacy')} />
      {hasErrorCode(setLink.error, 'not_found') ? (
        <Banner icon={CloudUpload} message={t('sharing.card.unsynced')} />
      ) : (
        <ErrorBanner error={setLink.error} />
      )}
      {url === null ? (
        <>
          <Button
            icon={Link}
            label={t('sharing.card.createLink')}
            isLoading={setLink.isPending}
            onPress={() => setLink.mutate({ isEnabled: true })}
          />
          <ShareContentButton item={item} />
        </>
      ) : (
        <>
          <Button icon={Share} label={t('sharing.link.share')} onPress={() => share.shareUrl(url).catch(showError)} />
          <Button
            variant="danger"
            label={t('sharing.link.revoke')}
            isLoading={setLink.isPending}
            onPress={() => setLink.mutate({ isEnabled: false }, { onSuccess: confirmRevocation })}
          />
        </>
      )}
    </>
  );
}

/** Hands a link's URL or a note's text to another app, which needs no public link and no connection. */
function ShareContentButton({ item }: { item: ItemSummary }): ReactElement | null {
  const { t } = useTranslation();
  const { share } = useDevice();
  const showError = useErrorToast();
  const { type, url, note } = item;

  if (type === 'text') {
    const shareText = (): void => void share.shareText(removeLineTags(note)).catch(showError);
    return <Button variant="secondary" icon={Share} label={t('sharing.card.shareText')} onPress={shareText} />;
  }
  if (url !== null) {
    const shareUrl = (): void => void share.shareUrl(url).catch(showError);
    return <Button variant="secondary" icon={Share} label={t('sharing.card.shareOriginal')} onPress={shareUrl} />;
  }
  return null;
}
