import { useNavigation } from '@react-navigation/native';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../data/hooks/useAccount';
import type { RejectedChange } from '../../data/hooks/useSync';
import { Button, ConfirmationSheet, Sheet, Text, useErrorToast } from '../../ui';
import { RejectedChangeCard } from './RejectedChangeCard';

interface RejectedChangesSheetProps {
  isVisible: boolean;
  onClose: () => void;
  changes: RejectedChange[];
}

/** The sheet is not virtualized. Later changes move up as the user resolves these. */
const MAX_VISIBLE_CHANGE_COUNT = 20;

export function RejectedChangesSheet({ changes, ...sheetProps }: RejectedChangesSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { plan } = useAccount();
  const showError = useErrorToast();
  const [changeToDiscard, setChangeToDiscard] = useState<RejectedChange | null>(null);
  const needsUpgrade = plan === 'free' && changes.some((change) => change.errorCode === 'item_limit_reached');

  function discardChange(): void {
    changeToDiscard?.discardChange().catch(showError);
    setChangeToDiscard(null);
  }

  return (
    <>
      <Sheet title={t('sync.rejected.title')} {...sheetProps}>
        <Text color="secondary">{t('sync.rejected.explanation')}</Text>
        {changes.slice(0, MAX_VISIBLE_CHANGE_COUNT).map((change) => (
          <RejectedChangeCard key={change.id} change={change} onDiscard={() => setChangeToDiscard(change)} />
        ))}
        {needsUpgrade && (
          <Button icon={Sparkles} label={t('common.upgrade')} onPress={() => navigation.navigate('Upgrade')} />
        )}
      </Sheet>
      <ConfirmationSheet
        isVisible={changeToDiscard !== null}
        title={t('sync.rejected.discardTitle')}
        message={t('sync.rejected.discardMessage')}
        confirmLabel={t('sync.rejected.discard')}
        onConfirm={discardChange}
        onClose={() => setChangeToDiscard(null)}
      />
    </>
  );
}
