import type { ReactElement, Ref } from 'react';
import { Audio, type AudioContext, type AudioTagHandle } from 'react-native-audio-api';
import type { PlaybackState } from '../audio';
import { PlaybackObserver } from './PlaybackObserver';

interface AudioElementProps {
  ref: Ref<AudioTagHandle>;
  context: AudioContext;
  source: string;
  /** Also called each time that playback ends, because the element then reloads `source`. */
  onLoad: () => void;
  onChange: (changes: Partial<PlaybackState>) => void;
}

/** Reports the events of `Audio` as changes of a `PlaybackState`. */
export function AudioElement({ onLoad, onChange, ...audioProps }: AudioElementProps): ReactElement {
  return (
    <Audio
      {...audioProps}
      // A local file loads within the element's first effects, and a later one resets the rate.
      onLoad={() => setTimeout(onLoad, 0)}
      onError={() => onChange({ status: 'failed' })}
      onPlay={() => onChange({ status: 'playing' })}
      onPause={() => onChange({ status: 'paused' })}
      onEnded={() => onChange({ status: 'paused', positionSeconds: 0 })}
      onPositionChange={(positionSeconds) => onChange({ positionSeconds })}
    >
      <PlaybackObserver onDurationChange={(durationSeconds) => onChange({ durationSeconds })} />
    </Audio>
  );
}
