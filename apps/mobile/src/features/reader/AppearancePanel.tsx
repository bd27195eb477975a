import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { usePreference } from '../../data/hooks/usePreference';
import { createStyles, durations, radii, SegmentedControl, spacing, useTheme, type ThemeName } from '../../ui';
import { FontSizeSlider } from './FontSizeSlider';

const THEME_NAMES: readonly ThemeName[] = ['light', 'sepia', 'dark'];

export function AppearancePanel(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const theme = useTheme();
  const [, setReaderTheme] = usePreference('readerTheme');

  return (
    <Animated.View entering={FadeInDown.duration(durations.short)} style={styles.panel}>
      <FontSizeSlider />
      <SegmentedControl
        options={THEME_NAMES.map((name) => ({ value: name, label: t(`reader.themes.${name}`) }))}
        value={theme.name}
        onChange={setReaderTheme}
      />
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors, floatingShadow }) => ({
  panel: {
    gap: spacing.sm,
    padding: spacing.lg,
    paddingTop: spacing.md,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: floatingShadow,
  },
}));
