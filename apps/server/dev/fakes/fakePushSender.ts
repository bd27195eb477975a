import type { PushDevice } from '@save-search/contract';
import type { PushMessage, PushResult, PushSender } from '../../src/adapters/push/pushSender.ts';

export interface FakePushSender extends PushSender {
  /** Oldest first. */
  sentPushes: (PushMessage & { device: PushDevice })[];
  /** Makes the next push to `token` return `result`. */
  failNextPush(token: string, result: PushResult): void;
}

export function createFakePushSender(): FakePushSender {
  const sentPushes: FakePushSender['sentPushes'] = [];
  const failuresByToken = new Map<string, PushResult>();

  return {
    async sendPush(device, message) {
      const failure = failuresByToken.get(device.token);
      if (failure) {
        failuresByToken.delete(device.token);
        return failure;
      }
      sentPushes.push({ ...message, device });
      return { outcome: 'sent' };
    },
    sentPushes,
    failNextPush(token, result) {
      failuresByToken.set(token, result);
    },
  };
}
