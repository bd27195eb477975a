import type { ReactElement } from 'react';
import { Column, radii, Row, Skeleton, SkeletonBlock } from '../../ui';

const CARD_HEIGHTS_BY_COLUMN = [
  [260, 160, 210],
  [130, 220, 280],
];

export function GridSkeleton(): ReactElement {
  return (
    <Skeleton>
      <Row gap="sm" align="flex-start">
        {CARD_HEIGHTS_BY_COLUMN.map((heights, columnIndex) => (
          <Column key={columnIndex} flex={1} gap="sm">
            {heights.map((height) => (
              <SkeletonBlock key={height} height={height} radius={radii.card} />
            ))}
          </Column>
        ))}
      </Row>
    </Skeleton>
  );
}
