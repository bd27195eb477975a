import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { createStyles, IconButton, Pressable, radii, Row, sizes, Spinner, Text, useTheme } from '../../../ui';
import type { Playback } from './usePlayback';

const REWIND_SECONDS = 10;
const RATES = [1, 1.5, 2] as const;
const PLAY_ICON_SIZE = 26;

export function PlaybackControls({ playback }: { playback: Playback }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { tint } = useTheme().colors.tones.voice;
  const { status, rate } = playback;
  const isPlaying = status === 'playing';
  const isLoading = status === 'loading';
  const Glyph = isPlaying ? Pause : Play;
  const nextRate = RATES.find((candidate) => candidate > rate) ?? RATES[0];

  return (
    <Row gap="xl" justify="center">
      <IconButton
        variant="plain"
        color="voice"
        icon={RotateCcw}
        label={t('detail.voice.rewind', { seconds: REWIND_SECONDS })}
        onPress={() => playback.seekTo(Math.max(0, playback.positionSeconds - REWIND_SECONDS))}
      />
      <Pressable
        aria-label={isPlaying ? t('detail.voice.pause') : t('detail.voice.play')}
        aria-busy={isLoading}
        disabled={isLoading}
        onPress={isPlaying ? playback.pause : playback.play}
        style={[styles.button, styles.playButton]}
      >
        {isLoading ? (
          <Spinner size={PLAY_ICON_SIZE} color="onAccent" />
        ) : (
          <Glyph size={PLAY_ICON_SIZE} color={tint} fill={tint} />
        )}
      </Pressable>
      <Pressable
        aria-label={t('detail.voice.rateLabel', { rate })}
        disabled={isLoading}
        onPress={() => playback.setRate(nextRate)}
        style={styles.button}
      >
        <Text variant="cardTitle" color="voice">
          {t('detail.voice.rate', { rate })}
        </Text>
      </Pressable>
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
  playButton: { width: 60, height: 60, borderRadius: radii.pill, backgroundColor: colors.tones.voice.color },
}));
