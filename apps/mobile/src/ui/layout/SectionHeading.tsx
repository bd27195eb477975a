import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type TextStyle } from 'react-native';
import { Text } from '../primitives/Text';
import { spacing } from '../theme/tokens';

export function SectionHeading({ title, style }: { title: string; style?: StyleProp<TextStyle> }): ReactElement {
  return (
    <Text role="heading" variant="heading" color="secondary" style={[styles.heading, style]}>
      {title}
    </Text>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: spacing.xs, paddingTop: spacing.xs, paddingBottom: 6 },
});
