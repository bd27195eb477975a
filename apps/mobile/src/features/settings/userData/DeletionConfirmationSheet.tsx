import { DELETED_ACCOUNT_RETENTION_DAYS } from '@save-search/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../../data/hooks/useAccount';
import { Button, ErrorBanner, ListSection, OptionRow, Sheet, Text } from '../../../ui';
import { useDeleteAccount } from './useDeleteAccount';

/** The second of the two confirmations. Its checkbox keeps a double tap from confirming both. */
export function DeletionConfirmationSheet({
  isVisible,
  onClose,
}: {
  isVisible: boolean;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { email } = useAccount();
  const deletion = useDeleteAccount();
  const [isAcknowledged, setIsAcknowledged] = useState(false);

  function closeSheet(): void {
    setIsAcknowledged(false);
    deletion.reset();
    onClose();
  }

  return (
    <Sheet isVisible={isVisible} title={t('settings.deletion.finalTitle')} onClose={closeSheet}>
      <Text color="secondary">
        {t('settings.deletion.finalMessage', { email, dayCount: DELETED_ACCOUNT_RETENTION_DAYS })}
      </Text>
      <ListSection>
        <OptionRow
          role="checkbox"
          title={t('settings.deletion.acknowledgement')}
          isSelected={isAcknowledged}
          onPress={() => setIsAcknowledged(!isAcknowledged)}
        />
      </ListSection>
      <ErrorBanner error={deletion.error} />
      <Button
        variant="danger"
        label={t('settings.deletion.confirm')}
        isDisabled={!isAcknowledged}
        isLoading={deletion.isPending}
        onPress={() => deletion.mutate()}
      />
      <Button
        variant="secondary"
        label={t('settings.deletion.keep')}
        isDisabled={deletion.isPending}
        onPress={closeSheet}
      />
    </Sheet>
  );
}
