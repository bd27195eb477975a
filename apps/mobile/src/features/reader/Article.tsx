import { FlashList, type ListRenderItemInfo, type ViewToken } from '@shopify/flash-list';
import { memo, useMemo, type ReactElement } from 'react';
import { StyleSheet, View, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';
import { clamp } from 'react-native-reanimated';
import type { ReaderContent } from '../../data/hooks/useReaderContent';
import { spacing, useBottomInset } from '../../ui';
import { useDebouncedSave } from '../detail/useDebouncedSave';
import { ArticleHeader } from './ArticleHeader';
import { ArticleText } from './ArticleText';
import { isImageBlock, type Block } from './blocks';
import { MarkdownBlock } from './markdown/MarkdownBlock';

interface ArticleProps extends ReaderContent {
  blocks: Block[];
  onDragStart: () => void;
  onProgressChange: (percent: number) => void;
  /** A position is the index of the first visible row, so it holds for every font size. */
  onPositionChange: (position: number) => void;
}

type ArticleRow = Block | { format: 'header' };

const POSITION_SAVE_DELAY_MS = 1000;
const VIEWABILITY_CONFIG = { minimumViewTime: 0, viewAreaCoveragePercentThreshold: 3 };
/** An image among this many blocks replaces the page's image, which is usually the same picture. */
const LEADING_BLOCK_COUNT = 2;
const MAX_COLUMN_WIDTH = 680;

export const Article = memo(function Article({
  item,
  archive,
  initialPosition,
  blocks,
  onDragStart,
  onProgressChange,
  onPositionChange,
}: ArticleProps): ReactElement {
  const bottomInset = useBottomInset();
  const { scheduleSave } = useDebouncedSave(POSITION_SAVE_DELAY_MS);
  const rows = useMemo((): ArticleRow[] => [{ format: 'header' }, ...blocks], [blocks]);
  const hasLeadingImage = blocks.slice(0, LEADING_BLOCK_COUNT).some(isImageBlock);
  const headerImageUri = item.type === 'link' && !hasLeadingImage ? item.thumbnailUrl : null;

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const maxOffset = Math.max(1, nativeEvent.contentSize.height - nativeEvent.layoutMeasurement.height);
    onProgressChange(clamp(Math.round((100 * nativeEvent.contentOffset.y) / maxOffset), 0, 100));
  }

  function trackPosition({ viewableItems }: { viewableItems: ViewToken<ArticleRow>[] }): void {
    const position = viewableItems[0]?.index;
    if (typeof position === 'number') {
      scheduleSave(() => onPositionChange(position));
    }
  }

  function renderRow({ item: row }: ListRenderItemInfo<ArticleRow>): ReactElement {
    return (
      <View style={styles.row}>
        {row.format === 'header' && (
          <ArticleHeader item={item} isArchived={archive !== null} imageUri={headerImageUri} />
        )}
        {row.format === 'markdown' && <MarkdownBlock source={row.source} imageUrls={archive?.imageUrls} />}
        {row.format === 'plain' && <ArticleText>{row.source}</ArticleText>}
      </View>
    );
  }

  return (
    <FlashList
      data={rows}
      renderItem={renderRow}
      getItemType={(row) => row.format}
      initialScrollIndex={clamp(initialPosition, 0, rows.length - 1)}
      viewabilityConfig={VIEWABILITY_CONFIG}
      onViewableItemsChanged={trackPosition}
      onScroll={handleScroll}
      onScrollBeginDrag={onDragStart}
      scrollEventThrottle={16}
      contentContainerStyle={{ paddingBottom: bottomInset + spacing.xxl }}
    />
  );
});

const styles = StyleSheet.create({
  row: {
    width: '100%',
    maxWidth: MAX_COLUMN_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.lg,
  },
});
