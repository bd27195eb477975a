import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, CopyButton, sizes, spacing, Text } from '../../ui';

interface CopyableCardProps {
  heading: string;
  /** What the button copies. `children` can show a part of it. */
  text: string;
  copyLabel: string;
  children: ReactNode;
}

export function CopyableCard({ heading, text, copyLabel, children }: CopyableCardProps): ReactElement {
  return (
    <Card gap="sm">
      <Text role="heading" variant="heading" color="secondary" style={styles.heading}>
        {heading}
      </Text>
      {children}
      <View style={styles.copyButton}>
        <CopyButton text={text} label={copyLabel} color="secondary" />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { marginEnd: sizes.touchTarget },
  copyButton: { position: 'absolute', top: 2, end: spacing.xs },
});
