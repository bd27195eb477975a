import type { ItemSummary } from '@save-search/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyles, radii, Row, Slider, spacing, Text, useFormatter } from '../../../ui';
import { Waveform } from '../../items/Waveform';
import { PlaybackControls } from './PlaybackControls';
import { usePlayback } from './usePlayback';

interface WaveformPlayerProps {
  recording: Pick<ItemSummary, 'waveform' | 'durationSeconds'>;
  loadUri: () => Promise<string>;
}

const WAVEFORM_HEIGHT = 64;
const SEEK_STEP_SECONDS = 5;

export function WaveformPlayer({ recording, loadUri }: WaveformPlayerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDuration } = useFormatter();
  const playback = usePlayback(loadUri);
  const durationSeconds = recording.durationSeconds ?? playback.durationSeconds ?? 0;

  return (
    <View style={styles.card}>
      <View style={styles.waveform}>
        <Slider
          label={t('detail.voice.position')}
          value={playback.positionSeconds}
          valueText={formatDuration(playback.positionSeconds)}
          min={0}
          max={durationSeconds}
          step={SEEK_STEP_SECONDS}
          onChange={playback.seekTo}
          direction="ltr"
          renderTrack={({ fraction, width }) => (
            <Waveform
              amplitudes={recording.waveform}
              width={width}
              height={WAVEFORM_HEIGHT}
              playedFraction={fraction}
            />
          )}
        />
      </View>
      <Row justify="space-between">
        <Text variant="heading" color="voice" style={styles.time}>
          {formatDuration(playback.positionSeconds)}
        </Text>
        <Text variant="heading" color="voice" style={styles.time}>
          {durationSeconds > 0 && formatDuration(durationSeconds)}
        </Text>
      </Row>
      <PlaybackControls playback={playback} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  // A timeline runs from left to right in every language.
  card: {
    direction: 'ltr',
    gap: spacing.sm,
    padding: 20,
    paddingTop: spacing.xl,
    borderRadius: radii.card,
    backgroundColor: colors.tones.voice.tint,
  },
  waveform: { height: WAVEFORM_HEIGHT },
  time: { fontVariant: ['tabular-nums'] },
}));
