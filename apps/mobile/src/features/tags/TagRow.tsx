import type { Tag } from '@save-search/contract';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Hash from 'lucide-react-native/icons/hash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { TagCount } from '../../data/cache/tagCounts';
import { useDrawerNavigation } from '../../navigation/useDrawerNavigation';
import { IconButton, ListRow, selectTone, spacing, useFormatter } from '../../ui';
import { ShareBadge } from './ShareBadge';

interface TagRowProps {
  /** A `TagCount` comes from the offline cache, and has no options. */
  tag: Tag | TagCount;
  onOpenOptions: (tag: Tag) => void;
}

export function TagRow({ tag, onOpenOptions }: TagRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const openDrawerScreen = useDrawerNavigation();
  const isServerTag = 'id' in tag;

  return (
    <ListRow
      icon={Hash}
      tone={selectTone(tag.name)}
      title={tag.name}
      badge={isServerTag && <ShareBadge shares={tag.shares} />}
      value={formatNumber(tag.itemCount)}
      onPress={() => openDrawerScreen({ screen: 'Library', params: { tag: tag.name } })}
      control={
        isServerTag && (
          <IconButton
            variant="plain"
            icon={Ellipsis}
            label={t('tags.options', { name: tag.name })}
            onPress={() => onOpenOptions(tag)}
            style={styles.options}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({ options: { marginEnd: -spacing.sm } });
