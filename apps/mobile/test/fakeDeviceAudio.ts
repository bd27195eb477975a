import type { PlaybackState } from '../src/device/audio';

function createFakePlayer(uri: string, onStateChange: (state: PlaybackState) => void) {
  let state: PlaybackState = { status: 'paused', positionSeconds: 0, durationSeconds: null };

  function emitState(changes: Partial<PlaybackState>) {
    state = { ...state, ...changes };
    onStateChange(state);
  }

  return {
    uri,
    emitState,
    play: jest.fn(() => emitState({ status: 'playing' })),
    pause: jest.fn(() => emitState({ status: 'paused' })),
    seekTo: jest.fn((positionSeconds: number) => emitState({ positionSeconds })),
    setRate: jest.fn(),
    release: jest.fn(),
  };
}

/** `players` lists the players that the app created. */
export function createFakeAudio() {
  const players: ReturnType<typeof createFakePlayer>[] = [];

  return {
    players,
    createPlayer(uri: string, onStateChange: (state: PlaybackState) => void) {
      const player = createFakePlayer(uri, onStateChange);
      players.push(player);
      return player;
    },
  };
}
