import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import type { AudioPlayer, PlaybackState } from '../../../device/audio';
import { useDevice } from '../../../device/DeviceProvider';

export interface Playback extends PlaybackState {
  rate: number;
  /** `uri` is used by the first call and after a failure, so a renewed URL does not interrupt the recording. */
  play: (uri: string) => void;
  pause: () => void;
  seekTo: (positionSeconds: number) => void;
  setRate: (rate: number) => void;
}

/** Pauses when the screen loses focus. The position and rate survive a failure. */
export function usePlayback(onFailure: () => void): Playback {
  const { audio } = useDevice();
  const playerRef = useRef<AudioPlayer | null>(null);
  const [state, setState] = useState<PlaybackState>({ status: 'paused', positionSeconds: 0, durationSeconds: null });
  const [rate, setRate] = useState(1);

  const pause = useCallback(() => playerRef.current?.pause(), []);
  const releasePlayer = useCallback(() => {
    playerRef.current?.release();
    playerRef.current = null;
  }, []);

  useFocusEffect(useCallback(() => pause, [pause]));
  useEffect(() => releasePlayer, [releasePlayer]);

  function handleStateChange(newState: PlaybackState): void {
    setState(newState);
    if (newState.status === 'failed') {
      releasePlayer();
      onFailure();
    }
  }

  function createPlayer(uri: string): AudioPlayer {
    const player = audio.createPlayer(uri, handleStateChange);
    player.setRate(rate);
    player.seekTo(state.positionSeconds);
    return player;
  }

  return {
    ...state,
    rate,
    play(uri) {
      playerRef.current ??= createPlayer(uri);
      playerRef.current.play();
    },
    pause,
    seekTo(positionSeconds) {
      setState((current) => ({ ...current, positionSeconds }));
      playerRef.current?.seekTo(positionSeconds);
    },
    setRate(newRate) {
      setRate(newRate);
      playerRef.current?.setRate(newRate);
    },
  };
}
