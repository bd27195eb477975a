import type { AudioPlayer, PlaybackState } from '../../../src/device/audio';

function getStatus(element: HTMLAudioElement): PlaybackState['status'] {
  if (element.error) {
    return 'failed';
  }
  if (element.paused) {
    return 'paused';
  }
  return element.readyState === element.HAVE_NOTHING ? 'loading' : 'playing';
}

export function createBrowserAudioPlayer(uri: string, onStateChange: (state: PlaybackState) => void): AudioPlayer {
  const element = new Audio();
  const listeners = new AbortController();
  element.preload = 'none';
  element.src = uri;

  function reportState(): void {
    onStateChange({
      status: getStatus(element),
      positionSeconds: element.ended ? 0 : element.currentTime,
      durationSeconds: Number.isFinite(element.duration) ? element.duration : null,
    });
  }

  for (const eventName of ['play', 'playing', 'pause', 'timeupdate', 'ended', 'error']) {
    element.addEventListener(eventName, reportState, { signal: listeners.signal });
  }

  return {
    play() {
      element.play().catch((error: unknown) => console.warn('Playback did not start', error));
    },
    pause: () => element.pause(),
    seekTo(positionSeconds) {
      element.currentTime = positionSeconds;
      reportState();
    },
    setRate(rate) {
      element.defaultPlaybackRate = rate;
      element.playbackRate = rate;
    },
    release() {
      listeners.abort();
      element.pause();
    },
  };
}
