import type { PushDevice } from '@save-search/contract';
import type { Unsubscribe } from './unsubscribe';

/** The custom keys that the server sent with a notification. Example: `{ itemId }`. */
export type NotificationData = Record<string, unknown>;

export interface Push {
  /**
   * Returns null if notifications are not allowed or the build has no push credentials. It never prompts.
   * Tokens change, so call it on each launch.
   */
  registerDevice(): Promise<PushDevice | null>;
  /** Returns the data of the notification whose tap launched the app, if any, on the first call only. */
  getInitialNotification(): Promise<NotificationData | null>;
  /** Reports the notifications that are tapped while the app runs. */
  subscribeToNotificationTaps(listener: (data: NotificationData) => void): Unsubscribe;
}
