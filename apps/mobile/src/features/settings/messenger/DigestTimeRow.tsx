import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount, useUpdateAccount } from '../../../data/hooks/useAccount';
import { Button, Card, ErrorBanner, ListRow, Sheet, Text, TimePicker, useFormatter } from '../../../ui';

export function DigestTimeRow(): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const account = useAccount();
  const updateAccount = useUpdateAccount();
  const [isEditing, setIsEditing] = useState(false);
  const [digestTime, setDigestTime] = useState(account.digestTime);

  function openSheet(): void {
    updateAccount.reset();
    setDigestTime(account.digestTime);
    setIsEditing(true);
  }

  function closeSheet(): void {
    setIsEditing(false);
  }

  return (
    <>
      <ListRow
        icon={Clock}
        tone="text"
        title={t('settings.digest.time')}
        value={formatTime(account.digestTime)}
        onPress={openSheet}
      />
      <Sheet isVisible={isEditing} title={t('settings.digest.time')} onClose={closeSheet}>
        <Text color="secondary">{t('settings.digest.timeMessage')}</Text>
        <Card>
          <TimePicker accessibilityLabel={t('settings.digest.time')} value={digestTime} onChange={setDigestTime} />
        </Card>
        <ErrorBanner error={updateAccount.error} />
        <Button
          label={t('common.save')}
          isLoading={updateAccount.isPending}
          onPress={() => updateAccount.mutate({ digestTime }, { onSuccess: closeSheet })}
        />
      </Sheet>
    </>
  );
}
