import type { PushDevice } from '@save-search/contract';

export interface PushMessage {
  title: string;
  body: string;
  /** Custom keys that the app receives when the notification is tapped. */
  data: Record<string, string>;
}

export type PushResult =
  | { outcome: 'sent' }
  /** The token is no longer valid. APNs says since when. */
  | { outcome: 'unregistered'; unregisteredAt?: Date }
  /** `rejected` points to the configuration, so a retry gives the same result. `reason` is the provider's code. */
  | { outcome: 'rejected'; reason: string }
  | { outcome: 'unavailable'; reason: string; retryAfterMs?: number };

export interface PushSender<Device extends PushDevice = PushDevice> {
  /** Can throw for a network error, which is worth a retry. */
  sendPush(device: Device, message: PushMessage): Promise<PushResult>;
  /** For a sender that keeps connections open. */
  close?(): Promise<void>;
}
