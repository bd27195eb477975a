import { listAutomationsEndpoint, restoreTriggerEndpoint, type Automation } from '@save-search/contract';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Hash from 'lucide-react-native/icons/hash';
import ScanText from 'lucide-react-native/icons/scan-text';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../../data/hooks/useAccount';
import { useEndpointMutation } from '../../../data/hooks/useEndpoint';
import { useIsOffline } from '../../../data/hooks/useIsOffline';
import { Banner } from '../../../ui';
import { PausedBanner } from '../PausedBanner';
import { TriggerSheet } from '../TriggerSheet';

/** Says why the table may lack receipts. It renders nothing for a table that is up to date. */
export function StatusBanner({ automation }: { automation: Automation }): ReactElement | null {
  const { t } = useTranslation();
  const { plan } = useAccount();
  const isOffline = useIsOffline();

  if (isOffline) {
    return <Banner icon={CloudOff} message={t('receipts.banners.offline')} />;
  }
  if (plan !== 'premium') {
    return <PausedBanner />;
  }
  if (automation.triggerTagId === null) {
    return <DeletedTagBanner automationId={automation.id} />;
  }
  if (automation.pendingItemCount > 0) {
    const message = t('receipts.banners.pending', { count: automation.pendingItemCount });
    return <Banner tone="accent" icon={ScanText} message={message} />;
  }
  return null;
}

function DeletedTagBanner({ automationId }: { automationId: string }): ReactElement {
  const { t } = useTranslation();
  const restoration = useEndpointMutation(restoreTriggerEndpoint, { invalidates: [listAutomationsEndpoint] });
  const [isChoosingTag, setIsChoosingTag] = useState(false);
  return (
    <>
      <Banner
        icon={Hash}
        message={t('receipts.banners.deletedTag')}
        action={{ label: t('receipts.banners.chooseTag'), onPress: () => setIsChoosingTag(true) }}
      />
      <TriggerSheet
        mode="restore"
        isVisible={isChoosingTag}
        onClose={() => setIsChoosingTag(false)}
        onSubmit={(triggerTagName) =>
          restoration.mutateAsync({ params: { id: automationId }, body: { triggerTagName } })
        }
      />
    </>
  );
}

interface FlaggedRowsBannerProps {
  rowCount: number;
  /** Whether the table shows the flagged rows of all months instead of one month. */
  isReviewing: boolean;
  onChange: (isReviewing: boolean) => void;
}

export function FlaggedRowsBanner({ rowCount, isReviewing, onChange }: FlaggedRowsBannerProps): ReactElement | null {
  const { t } = useTranslation();
  if (rowCount === 0) {
    return null;
  }
  const label = isReviewing ? t('receipts.banners.showAll') : t('receipts.banners.showFlagged');
  return (
    <Banner
      icon={TriangleAlert}
      message={t('receipts.banners.flagged', { count: rowCount })}
      action={{ label, onPress: () => onChange(!isReviewing) }}
    />
  );
}
