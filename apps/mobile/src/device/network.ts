import type { Unsubscribe } from './unsubscribe';

/** Reports whether the phone has a network, which does not imply that the server is reachable. */
export interface Network {
  isConnected(): Promise<boolean>;
  /** `listener` can receive the same value twice in a row. */
  subscribeToConnection(listener: (isConnected: boolean) => void): Unsubscribe;
}
