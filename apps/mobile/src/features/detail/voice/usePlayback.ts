import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { AudioPlayer, PlaybackState } from '../../../device/audio';
import { useDevice } from '../../../device/DeviceProvider';
import { useToast } from '../../../ui';

export interface Playback extends PlaybackState {
  rate: number;
  play: () => void;
  pause: () => void;
  seekTo: (positionSeconds: number) => void;
  setRate: (rate: number) => void;
}

/**
 * Calls `loadUri` on the first play and after a failure, because a signed URL expires. The position and rate survive a
 * failure. Playback pauses when the screen loses focus.
 */
export function usePlayback(loadUri: () => Promise<string>): Playback {
  const { t } = useTranslation();
  const showToast = useToast();
  const navigation = useNavigation();
  const uriRequest = useMutation({ mutationFn: loadUri });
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

  function showFailure(): void {
    showToast({ message: t('detail.voice.failed'), isError: true });
  }

  function handleStateChange(newState: PlaybackState): void {
    setState(newState);
    if (newState.status === 'failed') {
      releasePlayer();
      showFailure();
    }
  }

  function startPlayer(uri: string): void {
    const player = audio.createPlayer(uri, handleStateChange);
    playerRef.current = player;
    player.setRate(rate);
    player.seekTo(state.positionSeconds);
    if (navigation.isFocused()) {
      player.play();
    }
  }

  return {
    ...state,
    status: uriRequest.isPending ? 'loading' : state.status,
    rate,
    play() {
      if (playerRef.current) {
        playerRef.current.play();
      } else {
        uriRequest.mutate(undefined, { onSuccess: startPlayer, onError: showFailure });
      }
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
