import type { Provider, ProviderOptions, ResponseFailure } from '@parse/node-apn';
import type { PushDevice } from '@save-search/contract';
import type { PushResult, PushSender } from './pushSender.ts';

type ApnsDevice = Extract<PushDevice, { provider: 'apns' }>;

interface ApnsOptions {
  /** The content of the `.p8` file. */
  privateKey: string;
  keyId: string;
  teamId: string;
  bundleId: string;
  /** Replaces Apple's address. */
  connection?: Pick<ProviderOptions, 'address' | 'port' | 'rejectUnauthorized'>;
}

function classifyFailure({ status, response }: ResponseFailure): PushResult {
  const statusCode = Number(status ?? 0);
  const reason = response?.reason ?? 'ConnectionError';
  if (statusCode === 410) {
    const unregisteredAt = response?.timestamp ? new Date(Number(response.timestamp)) : undefined;
    return { outcome: 'unregistered', unregisteredAt };
  }
  const isTransient = !response || statusCode === 429 || statusCode >= 500 || reason === 'ExpiredProviderToken';
  return { outcome: isTransient ? 'unavailable' : 'rejected', reason };
}

export function createApnsSender({
  privateKey,
  keyId,
  teamId,
  bundleId,
  connection,
}: ApnsOptions): PushSender<ApnsDevice> {
  const providers = new Map<ApnsDevice['apnsEnvironment'], Provider>();

  return {
    async sendPush({ token, apnsEnvironment }, { title, body, data }) {
      // Push is a fallback, so most processes never load the library.
      const { default: apn } = await import('@parse/node-apn');
      const provider =
        providers.get(apnsEnvironment) ??
        new apn.Provider({
          token: { key: Buffer.from(privateKey), keyId, teamId },
          production: apnsEnvironment === 'production',
          ...connection,
        });
      providers.set(apnsEnvironment, provider);

      const notification = new apn.Notification({
        topic: bundleId,
        pushType: 'alert',
        alert: { title, body },
        sound: 'default',
        payload: data,
      });
      const [failure] = (await provider.send(notification, token)).failed;
      return failure ? classifyFailure(failure) : { outcome: 'sent' };
    },
    async close() {
      await Promise.all([...providers.values()].map((provider) => provider.shutdown()));
    },
  };
}
