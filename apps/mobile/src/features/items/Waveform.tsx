import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../ui';

interface WaveformProps {
  /** From 0 to 100. Null, before a recording is processed, draws a flat line. */
  amplitudes: readonly number[] | null;
  width: number;
  height: number;
  /** The bars after this fraction of the width are dimmed. */
  playedFraction?: number;
}

const BAR_WIDTH = 3;
const BAR_PITCH = 6;
const UNPLAYED_OPACITY = 0.3;

/** Returns the mean of each of `barCount` equal intervals, as a fraction of the highest mean. */
function resampleAmplitudes(amplitudes: readonly number[], barCount: number): number[] {
  const intervalLength = amplitudes.length / barCount;
  const means = Array.from({ length: barCount }, (_, index) => {
    const interval = amplitudes.slice(Math.floor(index * intervalLength), Math.ceil((index + 1) * intervalLength));
    return interval.reduce((mean, amplitude) => mean + amplitude / interval.length, 0);
  });
  const maxMean = Math.max(1, ...means);
  return means.map((mean) => mean / maxMean);
}

export function Waveform({ amplitudes, width, height, playedFraction = 1 }: WaveformProps): ReactElement {
  const { color } = useTheme().colors.tones.voice;
  const barCount = Math.floor(width / BAR_PITCH);
  const playedBarCount = Math.round(barCount * playedFraction);

  const barPaths = resampleAmplitudes(amplitudes ?? [], barCount).map((level, index) => {
    const barLength = Math.max(1, level * (height - BAR_WIDTH));
    return `M${((index + 0.5) * width) / barCount} ${(height - barLength) / 2}v${barLength}`;
  });
  const stroke = { stroke: color, strokeWidth: BAR_WIDTH, strokeLinecap: 'round' } as const;

  return (
    <Svg width={width} height={height}>
      <Path d={barPaths.slice(0, playedBarCount).join('')} {...stroke} />
      <Path d={barPaths.slice(playedBarCount).join('')} opacity={UNPLAYED_OPACITY} {...stroke} />
    </Svg>
  );
}
