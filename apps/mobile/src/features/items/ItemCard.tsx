import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View, type AccessibilityProps } from 'react-native';
import type { LibraryItem } from '../../data/libraryItem';
import { ROW_CARD_PADDING, RowCard, sizes, spacing, useFormatter } from '../../ui';
import { CardTitle } from './CardTitle';
import { ItemMeta } from './ItemMeta';
import { hasStatusBadge, ItemStatusBadge } from './ItemStatusBadge';
import { describeItem } from './itemTexts';
import { ItemThumbnail, LIST_THUMBNAIL_SIZE } from './ItemThumbnail';
import { SelectionMark } from './SelectionMark';
import { SourceBadge } from './SourceBadge';
import { TagBadges } from './TagBadges';

export interface ItemCardProps extends Pick<AccessibilityProps, 'accessibilityActions' | 'onAccessibilityAction'> {
  item: LibraryItem;
  onPress?: () => void;
  onLongPress?: () => void;
  /** Undefined outside multi-select. */
  isSelected?: boolean;
  /** Replaces the default meta line. */
  metaText?: string;
}

/** The part of the window's width that is outside the card's text column. */
const RESERVED_WIDTH = 2 * (sizes.screenMargin + ROW_CARD_PADDING) + LIST_THUMBNAIL_SIZE + spacing.md;
const MAX_ERROR_LINE_COUNT = 3;

/** A list's card. Its default meta line names the time of the save but not the day, which a heading gives. */
export function ItemCard({ item, isSelected, metaText, ...cardProps }: ItemCardProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { width } = useWindowDimensions();

  return (
    <RowCard isSelected={isSelected} aria-selected={isSelected} {...cardProps}>
      <ItemThumbnail item={item} />
      <View style={styles.texts}>
        <CardTitle item={item} />
        <ItemMeta
          type={item.type}
          text={metaText ?? describeItem(item, formatter.formatTime(item.createdAt), t, formatter)}
          maxLineCount={item.status === 'failed' ? MAX_ERROR_LINE_COUNT : 1}
        >
          {isSelected === undefined ? <SourceBadge source={item.source} /> : <SelectionMark isSelected={isSelected} />}
        </ItemMeta>
        {hasStatusBadge(item) ? (
          <ItemStatusBadge item={item} />
        ) : (
          <TagBadges tags={item.tags} width={width - RESERVED_WIDTH} />
        )}
      </View>
    </RowCard>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1, gap: spacing.xs, paddingEnd: 2 },
});
