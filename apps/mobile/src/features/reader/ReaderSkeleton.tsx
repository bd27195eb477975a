import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Column, radii, Skeleton, SkeletonBlock, spacing } from '../../ui';

const LINE_WIDTHS = ['100%', '94%', '98%', '62%', '100%', '96%', '45%'] as const;

export function ReaderSkeleton(): ReactElement {
  return (
    <Skeleton style={styles.page}>
      <Column gap="lg">
        <SkeletonBlock width="50%" />
        <SkeletonBlock width="95%" height={28} />
        <SkeletonBlock width="65%" height={28} />
        <SkeletonBlock height={170} radius={radii.field} />
        {LINE_WIDTHS.map((width, index) => (
          <SkeletonBlock key={index} width={width} height={14} />
        ))}
      </Column>
    </Skeleton>
  );
}

const styles = StyleSheet.create({ page: { paddingHorizontal: spacing.sm, paddingTop: spacing.lg } });
