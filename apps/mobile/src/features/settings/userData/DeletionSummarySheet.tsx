import Bookmark from 'lucide-react-native/icons/bookmark';
import Download from 'lucide-react-native/icons/download';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../../data/hooks/useAccount';
import { Button, ListRow, ListSection, Sheet } from '../../../ui';

interface DeletionSummarySheetProps {
  isVisible: boolean;
  onClose: () => void;
  onExport: () => void;
  onContinue: () => void;
}

/** The first of the two confirmations. It lists what the deletion removes. */
export function DeletionSummarySheet({ onExport, onContinue, ...sheetProps }: DeletionSummarySheetProps): ReactElement {
  const { t } = useTranslation();
  const { itemCount, plan } = useAccount();

  return (
    <Sheet {...sheetProps} title={t('settings.deletion.title')}>
      <ListSection>
        <ListRow
          variant="strong"
          icon={Bookmark}
          title={t('settings.deletion.items', { count: itemCount })}
          subtitle={t('settings.deletion.itemsDescription')}
        />
        <ListRow
          variant="strong"
          icon={Users}
          tone="link"
          title={t('settings.deletion.sharing')}
          subtitle={t('settings.deletion.sharingDescription')}
        />
        {plan === 'premium' && (
          <ListRow
            variant="strong"
            icon={Sparkles}
            tone="voice"
            title={t('common.premium')}
            subtitle={t('settings.deletion.subscriptionDescription')}
          />
        )}
      </ListSection>
      <Button variant="secondary" icon={Download} label={t('settings.deletion.exportFirst')} onPress={onExport} />
      <Button variant="danger" label={t('settings.deletion.continue')} onPress={onContinue} />
      <Button variant="plain" size="medium" label={t('common.cancel')} onPress={sheetProps.onClose} />
    </Sheet>
  );
}
