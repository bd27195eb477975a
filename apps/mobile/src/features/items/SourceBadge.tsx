import type { ItemSource } from '@save-search/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconTile } from '../../ui';
import { ITEM_SOURCE_ICONS } from './itemIcons';

export function SourceBadge({ source }: { source: ItemSource }): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="img" aria-label={t('item.sourceLabel', { source: t(`item.sources.${source}`) })}>
      <IconTile icon={ITEM_SOURCE_ICONS[source]} size="badge" />
    </View>
  );
}
