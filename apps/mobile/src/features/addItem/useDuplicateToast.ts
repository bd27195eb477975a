import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDuplicateListener } from '../../data/hooks/useSync';
import { useFormatter, useToast } from '../../ui';

/** Explains why a new card has disappeared from the top of Library. */
export function useDuplicateToast(): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const { formatDate } = useFormatter();

  useDuplicateListener(({ id, createdAt }) =>
    showToast({
      message: t('chat.alreadySaved', { date: formatDate(createdAt) }),
      action: { label: t('common.open'), onPress: () => navigation.navigate('ItemDetail', { itemId: id }) },
    }),
  );
}
