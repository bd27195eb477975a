import Hash from 'lucide-react-native/icons/hash';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDrawerNavigation } from '../../navigation/useDrawerNavigation';
import { EmptyState, Illustration } from '../../ui';

export function TagsPlaceholder({ query, onClearQuery }: { query: string; onClearQuery: () => void }): ReactElement {
  const { t } = useTranslation();
  const openDrawerScreen = useDrawerNavigation();

  if (query.trim() !== '') {
    return (
      <EmptyState
        illustration={<Illustration icon={SearchX} />}
        title={t('tags.noMatch.title')}
        message={t('tags.noMatch.message', { query })}
        action={{ label: t('common.clearSearch'), onPress: onClearQuery }}
      />
    );
  }
  return (
    <EmptyState
      illustration={<Illustration icon={Hash} />}
      title={t('tags.empty.title')}
      message={t('tags.empty.message')}
      action={{ label: t('tags.empty.action'), onPress: () => openDrawerScreen({ screen: 'Library' }) }}
    />
  );
}
