import { useNavigation } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Unlink from 'lucide-react-native/icons/unlink';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../../data/hooks/useAccount';
import { ActionSheet, formatPhoneNumber, ListRow } from '../../../ui';
import { useOpenChat } from '../../onboarding/useOpenChat';
import { UnlinkSheet } from './UnlinkSheet';

export function MessengerLinkRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openChat = useOpenChat();
  const { isMessengerLinked, messengerPhone } = useAccount();
  const [visibleSheet, setVisibleSheet] = useState<'actions' | 'unlink' | null>(null);
  const phoneText = messengerPhone ? formatPhoneNumber(messengerPhone) : t('settings.messenger.linked');

  const actions = [
    { label: t('settings.messenger.openChat'), icon: MessageCircle, onPress: openChat },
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
