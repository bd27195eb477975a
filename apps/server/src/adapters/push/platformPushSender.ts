import type { Config } from '../../config.ts';
import { createApnsSender } from './apnsSender.ts';
import { createFcmSender } from './fcmSender.ts';
import type { PushResult, PushSender } from './pushSender.ts';

type PushConfig = Pick<Config, Extract<keyof Config, `APNS_${string}` | `FCM_${string}`>>;

const NOT_CONFIGURED: PushResult = { outcome: 'rejected', reason: 'NotConfigured' };

function configureApns(config: PushConfig): ReturnType<typeof createApnsSender> | null {
  const { APNS_PRIVATE_KEY: privateKey, APNS_KEY_ID: keyId, APNS_TEAM_ID: teamId, APNS_BUNDLE_ID: bundleId } = config;
  return privateKey && keyId && teamId && bundleId ? createApnsSender({ privateKey, keyId, teamId, bundleId }) : null;
}

function configureFcm(config: PushConfig): PushSender | null {
  const { FCM_PROJECT_ID: projectId, FCM_CLIENT_EMAIL: clientEmail, FCM_PRIVATE_KEY: privateKey } = config;
  return projectId && clientEmail && privateKey ? createFcmSender({ projectId, clientEmail, privateKey }) : null;
}

/** Sends each push through its device's provider. A provider without its variables rejects every push. */
export function createPlatformPushSender(config: PushConfig): PushSender {
  const apns = configureApns(config);
  const fcm = configureFcm(config);
  return {
    async sendPush(device, message) {
      const result = device.provider === 'apns' ? apns?.sendPush(device, message) : fcm?.sendPush(device, message);
      return result ?? NOT_CONFIGURED;
    },
    close: apns?.close,
  };
}
