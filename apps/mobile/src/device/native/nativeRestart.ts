import Restart from 'react-native-restart';

const RESTART_REASON = 'layoutDirection';

export function restartApp(): void {
  Restart.restart(RESTART_REASON);
}

/** On iOS a restart only reloads JavaScript, so the system reports the launch's URL or notification again. */
export async function hasRestarted(): Promise<boolean> {
  return (await Restart.getReason()) === RESTART_REASON;
}
