import { createRef } from 'react';
import { AudioContext, AudioManager, type AudioTagHandle } from 'react-native-audio-api';
import type { AudioPlayer, PlaybackState } from '../audio';
import { AudioElement } from './AudioElement';
import { mountAudioElement } from './AudioHost';

export function createNativeAudioPlayer(uri: string, onStateChange: (state: PlaybackState) => void): AudioPlayer {
  const context = new AudioContext();
  const elementRef = createRef<AudioTagHandle>();
  let state: PlaybackState = { status: 'paused', positionSeconds: 0, durationSeconds: null };
  let rate = 1;
  let isLoaded = false;
  let isReleased = false;
  let unmountElement: (() => void) | null = null;

  function updateState(changes: Partial<PlaybackState>): void {
    state = { ...state, ...changes };
    if (!isReleased) {
      onStateChange(state);
    }
  }

  function handleLoad(): void {
    isLoaded = true;
    elementRef.current?.setPlaybackRate(rate);
    elementRef.current?.seekToTime(state.positionSeconds);
    if (state.status === 'loading') {
      elementRef.current?.play();
    }
  }

  function startLoading(): void {
    // The playback category ignores the iPhone's silent switch.
    AudioManager.setAudioSessionOptions({ iosCategory: 'playback', iosMode: 'spokenAudio' });
    updateState({ status: 'loading' });
    unmountElement ??= mountAudioElement(
      <AudioElement ref={elementRef} context={context} source={uri} onLoad={handleLoad} onChange={updateState} />,
    );
  }

  return {
    play: () => (isLoaded ? elementRef.current?.play() : startLoading()),
    pause: () => (isLoaded ? elementRef.current?.pause() : updateState({ status: 'paused' })),
    seekTo(positionSeconds) {
      updateState({ positionSeconds });
      elementRef.current?.seekToTime(positionSeconds);
    },
    setRate(newRate) {
      rate = newRate;
      elementRef.current?.setPlaybackRate(rate);
    },
    release() {
      isReleased = true;
      unmountElement?.();
      void context.close();
    },
  };
}
