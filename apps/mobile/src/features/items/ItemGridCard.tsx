import type { ItemSummary, ItemType } from '@save-search/contract';
import { getDisplayTitle } from '@save-search/locales';
import { getHostName, truncateText, hasOwnTitle } from '@save-search/text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { clamp } from 'react-native-reanimated';
import { Card, createStyles, spacing, Text, useFormatter } from '../../ui';
import type { ItemCardProps } from './ItemCard';
import { ItemMeta } from './ItemMeta';
import { ItemStatusBadge } from './ItemStatusBadge';
import { ItemThumbnail } from './ItemThumbnail';
import { SelectionMark } from './SelectionMark';
import { SourceBadge } from './SourceBadge';

const MIN_ASPECT_RATIO = 0.75;
const MAX_ASPECT_RATIO = 1.6;
const DRAWING_ASPECT_RATIOS: Partial<Record<ItemType, number>> = { link: 2, voice: 2.3, document: 1.25, location: 1.5 };
const CARD_BORDERS_WIDTH = 2;
const NOTE_LINE_COUNT = 7;
const MAX_NOTE_EXCERPT_LENGTH = 400;

function getThumbnailAspectRatio({ type, thumbnailUrl, aspectRatio }: ItemSummary): number {
  if (type === 'document' || thumbnailUrl === null || aspectRatio === null) {
    return DRAWING_ASPECT_RATIOS[type] ?? 1;
  }
  return clamp(aspectRatio, MIN_ASPECT_RATIO, MAX_ASPECT_RATIO);
}

/** A masonry grid's card, `width` points wide. A note shows its own text instead of a thumbnail. */
export function ItemGridCard({
  item,
  width,
  isSelected,
  ...cardProps
}: Omit<ItemCardProps, 'metaText'> & { width: number }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDuration, formatShortDate } = useFormatter();
  const isNote = item.type === 'text';
  const durationOrDay =
    item.durationSeconds === null ? formatShortDate(item.createdAt) : formatDuration(item.durationSeconds);

  return (
    <Card
      padding="none"
      isSelected={isSelected}
      aria-selected={isSelected}
      style={isNote && styles.noteCard}
      {...cardProps}
    >
      {!isNote && (
        <ItemThumbnail
          item={item}
          width={width - CARD_BORDERS_WIDTH}
          height={Math.round(width / getThumbnailAspectRatio(item))}
          style={styles.thumbnail}
        />
      )}
      <View style={styles.texts}>
        {hasOwnTitle(item) && (
          <Text variant="label" font="semibold" numberOfLines={2}>
            {getDisplayTitle(item, t)}
          </Text>
        )}
        {isNote && (
          <Text variant="transcript" numberOfLines={NOTE_LINE_COUNT} style={styles.noteText}>
            {truncateText(item.note, MAX_NOTE_EXCERPT_LENGTH)}
          </Text>
        )}
        <ItemMeta type={item.type} text={item.url ? getHostName(item.url) : durationOrDay}>
          {isSelected === undefined ? <SourceBadge source={item.source} /> : <SelectionMark isSelected={isSelected} />}
        </ItemMeta>
        <ItemStatusBadge item={item} />
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  thumbnail: { width: '100%', borderRadius: 0 },
  texts: { gap: 6, paddingHorizontal: spacing.md, paddingVertical: 10 },
  noteCard: { backgroundColor: colors.tones.text.tint },
  noteText: { lineHeight: 26, paddingTop: 2 },
}));
