import { useEffect } from 'react';
import { AudioManager, isPlaybackActive, useAudioTagContext } from 'react-native-audio-api';

/** Takes the audio focus, and calls `pause` on a phone call or when headphones are disconnected. */
function acquireAudioFocus(pause: () => void): () => void {
  AudioManager.observeAudioInterruptions('gainTransient');
  const interruptions = AudioManager.addSystemEventListener('interruption', ({ type }) => {
    if (type === 'began') {
      pause();
    }
  });
  const routeChanges = AudioManager.addSystemEventListener('routeChange', ({ reason }) => {
    if (reason === 'OldDeviceUnavailable') {
      pause();
    }
  });

  return () => {
    interruptions?.remove();
    routeChanges?.remove();
    AudioManager.observeAudioInterruptions(false);
  };
}

/** A child of `Audio` that holds the audio focus during playback and reports the duration. */
export function PlaybackObserver({ onDurationChange }: { onDurationChange: (durationSeconds: number) => void }): null {
  const { duration, playbackState, pause } = useAudioTagContext();
  const isPlaying = isPlaybackActive(playbackState);

  useEffect(() => (isPlaying ? acquireAudioFocus(pause) : undefined), [isPlaying, pause]);
  useEffect(() => {
    if (duration > 0) {
      onDurationChange(duration);
    }
  }, [duration, onDurationChange]);

  return null;
}
