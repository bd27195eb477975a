import { createRef } from 'react';
import { Audio, AudioContext, AudioManager, type AudioTagHandle } from 'react-native-audio-api';
import type { AudioPlayer, PlaybackState } from '../audio';
import { mountAudioElement } from './AudioHost';
import { PlaybackObserver } from './PlaybackObserver';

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

  // The element also reloads its source each time that playback ends.
  function handleLoad(): void {
    isLoaded = true;
    elementRef.current?.setPlaybackRate(rate);
    elementRef.current?.seekToTime(state.positionSeconds);
    if (state.status === 'loading') {
      elementRef.current?.play();
    }
  }

  function handleError(): void {
    unmountElement?.();
    unmountElement = null;
    isLoaded = false;
    updateState({ status: 'failed' });
  }

  const element = (
    <Audio
      ref={elementRef}
      context={context}
      source={uri}
      // A local file loads within the element's first effects, and a later one resets the rate.
      onLoad={() => setTimeout(handleLoad, 0)}
      onError={handleError}
      onPlay={() => updateState({ status: 'playing' })}
      onPause={() => updateState({ status: 'paused' })}
      onEnded={() => updateState({ status: 'paused', positionSeconds: 0 })}
      onPositionChange={(positionSeconds) => updateState({ positionSeconds })}
    >
      <PlaybackObserver onDurationChange={(durationSeconds) => updateState({ durationSeconds })} />
    </Audio>
  );

  return {
    play() {
      if (isLoaded) {
        elementRef.current?.play();
        return;
      }
      // The playback category ignores the iPhone's silent switch.
      AudioManager.setAudioSessionOptions({ iosCategory: 'playback', iosMode: 'spokenAudio' });
      updateState({ status: 'loading' });
      unmountElement ??= mountAudioElement(element);
    },
    pause: () => elementRef.current?.pause(),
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
