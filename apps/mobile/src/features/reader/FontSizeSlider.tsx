import { lightPalette } from '@save-search/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePreference } from '../../data/hooks/usePreference';
import { useDevice } from '../../device/DeviceProvider';
import { createStyles, radii, Row, Slider, spacing, Text, useFormatter, useTheme } from '../../ui';

const MIN_FONT_SIZE = 14;
const MAX_FONT_SIZE = 26;
const THUMB_SIZE = 26;

export function FontSizeSlider(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { direction } = useTheme();
  const { formatNumber } = useFormatter();
  const { haptics } = useDevice();
  const [fontSize, setFontSize] = usePreference('readerFontSize');

  function changeFontSize(value: number): void {
    if (Math.round(value) !== fontSize) {
      haptics.triggerFeedback('selection');
      setFontSize(Math.round(value));
    }
  }

  return (
    <Row gap="lg" style={styles.row}>
      <Text aria-hidden variant="bodySmall" font="serif" allowFontScaling={false}>
        {t('reader.fontSample')}
      </Text>
      <Slider
        label={t('reader.fontSize')}
        value={fontSize}
        valueText={formatNumber(fontSize)}
        min={MIN_FONT_SIZE}
        max={MAX_FONT_SIZE}
        step={1}
        onChange={changeFontSize}
        direction={direction}
        renderTrack={({ fraction, width }) => (
          <>
            <View style={styles.track}>
              <View style={[styles.track, styles.filledTrack, { width: `${fraction * 100}%` }]} />
            </View>
            <View style={[styles.thumb, { start: fraction * (width - THUMB_SIZE) }]} />
          </>
        )}
      />
      <Text aria-hidden variant="title" font="serif" allowFontScaling={false}>
        {t('reader.fontSample')}
      </Text>
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { paddingHorizontal: spacing.xs },
  track: { height: 8, borderRadius: radii.pill, backgroundColor: colors.border },
  filledTrack: { backgroundColor: colors.tones.accent.color },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.pill,
    backgroundColor: lightPalette.surface,
    boxShadow: `0 1px 4px ${colors.scrim}`,
  },
}));
