import type { ToneName } from '@save-search/design';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../primitives/Text';
import { selectTone } from '../theme/selectTone';
import { useTheme } from '../theme/ThemeProvider';
import { radii } from '../theme/tokens';

/** The initial of `name`, which is a name or an email address. */
export function Avatar({ name, tone = selectTone(name) }: { name: string; tone?: ToneName }): ReactElement {
  const { colors } = useTheme();
  const [initial] = name.trim().toUpperCase();

  return (
    <View aria-hidden style={[styles.circle, { backgroundColor: colors.tones[tone].tint }]}>
      <Text variant="cardTitle" color={tone} allowFontScaling={false}>
        {initial}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { width: 40, height: 40, alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
