import { useNavigation } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../data/hooks/useAccount';
import { Collage, EmptyState, useIsShortWindow } from '../../ui';
import { useOpenChat } from '../onboarding/useOpenChat';

const SMALL_COLLAGE_WIDTH = 180;

export function EmptyLibrary(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isMessengerLinked } = useAccount();
  const isShortWindow = useIsShortWindow();
  const openChat = useOpenChat();

  const action = isMessengerLinked
    ? { label: t('library.empty.openMessenger'), onPress: openChat }
    : { label: t('library.empty.linkMessenger'), onPress: () => navigation.navigate('LinkMessenger') };

  return (
    <EmptyState
      illustration={<Collage width={isShortWindow ? SMALL_COLLAGE_WIDTH : undefined} />}
      title={t('library.empty.title')}
      message={isShortWindow ? undefined : t('library.empty.message')}
      action={{ ...action, icon: MessageCircle }}
    />
  );
}
