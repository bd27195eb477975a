import type { ReactElement } from 'react';
import { Column, radii, Row, sizes, Skeleton, SkeletonBlock } from '../../ui';

export function DetailSkeleton(): ReactElement {
  return (
    <Skeleton>
      <Column gap="lg">
        <SkeletonBlock height={220} radius={radii.card} />
        <SkeletonBlock width="75%" height={24} />
        <SkeletonBlock width="55%" />
        <Row gap="sm">
          <SkeletonBlock width={88} height={34} radius={radii.pill} />
          <SkeletonBlock width={68} height={34} radius={radii.pill} />
        </Row>
        <SkeletonBlock height={sizes.control} radius={radii.field} />
        <SkeletonBlock height={150} radius={radii.card} />
      </Column>
    </Skeleton>
  );
}
