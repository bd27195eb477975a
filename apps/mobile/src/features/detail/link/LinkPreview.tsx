import type { ItemSummary } from '@save-search/contract';
import type { ReactElement } from 'react';
import { radii } from '../../../ui';
import { ItemThumbnail } from '../../items/ItemThumbnail';
import { usePreviewWidth } from '../usePreviewWidth';

const IMAGE_ASPECT_RATIO = 1.9;
const PLACEHOLDER_HEIGHT = 132;

export function LinkPreview({ item }: { item: ItemSummary }): ReactElement {
  const width = usePreviewWidth();
  const height = item.thumbnailUrl === null ? PLACEHOLDER_HEIGHT : width / IMAGE_ASPECT_RATIO;
  return <ItemThumbnail item={item} width={width} height={height} style={{ borderRadius: radii.card }} />;
}
