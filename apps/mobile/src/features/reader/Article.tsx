import type { ListRenderItemInfo, ViewToken } from '@shopify/flash-list';
import { memo, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ReaderContent } from '../../data/hooks/useReaderContent';
import { ProseView, spacing, useBottomInset, VirtualList } from '../../ui';
import { ArticleHeader } from './ArticleHeader';
import { ArticleText } from './ArticleText';
import { isImageBlock, type Block } from './blocks';
import { MarkdownBlock } from './markdown/MarkdownBlock';
import { useReadingPosition } from './useReadingPosition';

interface ArticleProps extends ReaderContent {
  blocks: Block[];
  onDragStart: () => void;
  onProgressChange: (percent: number) => void;
  /** A position is the index of the first visible row, so it holds for every font size. */
  onPositionChange: (position: number) => void;
}

type ArticleRow = Block | { format: 'header' };

/** An image among this many blocks replaces the page's image, which is usually the same picture. */
const LEADING_BLOCK_COUNT = 2;
const MAX_COLUMN_WIDTH = 680;

function countCharacters(rows: ArticleRow[]): number {
  return rows.reduce((count, row) => count + (row.format === 'header' ? 0 : row.source.length), 0);
}

/** Compares the text above and below the visible rows. The scroll offset of a virtualized list is only an estimate. */
function computeProgressPercent(rows: ArticleRow[], firstVisibleIndex: number, lastVisibleIndex: number): number {
  const readCount = countCharacters(rows.slice(0, firstVisibleIndex));
  const unreadCount = countCharacters(rows.slice(lastVisibleIndex + 1));
  return Math.round((100 * readCount) / Math.max(1, readCount + unreadCount));
}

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
  const rows = useMemo((): ArticleRow[] => [{ format: 'header' }, ...blocks], [blocks]);
  const { listProps, trackPosition } = useReadingPosition<ArticleRow>(
    Math.min(initialPosition, rows.length - 1),
    onPositionChange,
  );
  const hasLeadingImage = blocks.slice(0, LEADING_BLOCK_COUNT).some(isImageBlock);
  const headerImageUri = item.type === 'link' && !hasLeadingImage ? item.thumbnailUrl : null;

  function handleViewabilityChange({ viewableItems }: { viewableItems: ViewToken<ArticleRow>[] }): void {
    const indices = viewableItems.flatMap(({ index }) => index ?? []);
    if (indices.length > 0) {
      const firstIndex = Math.min(...indices);
      trackPosition(firstIndex);
      onProgressChange(computeProgressPercent(rows, firstIndex, Math.max(...indices)));
    }
  }

  function renderRow({ item: row }: ListRenderItemInfo<ArticleRow>): ReactElement {
    return (
      <View style={styles.row}>
        {row.format === 'header' ? (
          <ArticleHeader item={item} isArchived={archive !== null} imageUri={headerImageUri} />
        ) : (
          <ProseView text={row.source}>
            {row.format === 'markdown' && <MarkdownBlock source={row.source} imageUrls={archive?.imageUrls} />}
            {row.format === 'plain' && <ArticleText>{row.source}</ArticleText>}
          </ProseView>
        )}
      </View>
    );
  }

  return (
    <VirtualList
      {...listProps}
      data={rows}
      renderItem={renderRow}
      getItemType={(row) => row.format}
      isAnchored
      keyExtractor={(_, index) => String(index)}
      onViewableItemsChanged={handleViewabilityChange}
      onScrollBeginDrag={onDragStart}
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
