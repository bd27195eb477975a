import { useNavigation } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Unlink from 'lucide-react-native/icons/unlink';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../../data/hooks/useAccount';
import { useDevice } from '../../../device/DeviceProvider';
import { ActionSheet, formatPhoneNumber, ListRow, useErrorToast } from '../../../ui';
import { UnlinkSheet } from './UnlinkSheet';

export function MessengerLinkRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { links } = useDevice();
  const showError = useErrorToast();
  const { isMessengerLinked, messengerPhone, contactPhone } = useAccount();
  const [visibleSheet, setVisibleSheet] = useState<'actions' | 'unlink' | null>(null);
  const phoneText = messengerPhone ? formatPhoneNumber(messengerPhone) : t('settings.messenger.linked');

  const actions = [
    {
      label: t('settings.messenger.openChat'),
      icon: MessageCircle,
      onPress: () => links.openUrl(`https://wa.me/${contactPhone}`).catch(showError),
    },
    {
      label: t('settings.messenger.unlink'),
      icon: Unlink,
      isDestructive: true,
      onPress: () => setVisibleSheet('unlink'),
    },
  ];

  return (
    <>
      {isMessengerLinked ? (
        <ListRow
          icon={MessageCircle}
          title={t('settings.messenger.number')}
          subtitle={phoneText}
          onPress={() => setVisibleSheet('actions')}
        />
      ) : (
        <ListRow
          icon={MessageCircle}
          title={t('settings.messenger.link')}
          onPress={() => navigation.navigate('LinkMessenger')}
        />
      )}
      <ActionSheet
        isVisible={visibleSheet === 'actions'}
        title={phoneText}
        actions={actions}
        onClose={() => setVisibleSheet(null)}
      />
      <UnlinkSheet isVisible={visibleSheet === 'unlink'} onClose={() => setVisibleSheet(null)} />
    </>
  );
}
