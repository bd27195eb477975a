export interface PlaybackState {
  /** At the end of the recording the status is `paused` and `positionSeconds` is 0. */
  status: 'loading' | 'playing' | 'paused' | 'failed';
  positionSeconds: number;
  /** Null until the recording is loaded. */
  durationSeconds: number | null;
}

/** A player starts paused at 0, and loads its recording on the first `play`. A failed one must be replaced. */
export interface AudioPlayer {
  play(): void;
  pause(): void;
  seekTo(positionSeconds: number): void;
  /** `rate` 1 is normal speed. The pitch is preserved. */
  setRate(rate: number): void;
  /** Stops playback and state reports. The player cannot be used afterwards. */
  release(): void;
}

export interface Audio {
  /** `uri` is an HTTP URL or the result of `Files.getUri`. `onStateChange` also reports progress during playback. */
  createPlayer(uri: string, onStateChange: (state: PlaybackState) => void): AudioPlayer;
}
