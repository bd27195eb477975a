import { createPlatformPushSender } from './platformPushSender.ts';

const APNS_CONFIG = { APNS_PRIVATE_KEY: 'key', APNS_KEY_ID: 'id', APNS_TEAM_ID: 'team', APNS_BUNDLE_ID: 'bundle' };

it.each([
  [{ provider: 'fcm', token: 'ab' }, APNS_CONFIG],
  [{ provider: 'apns', token: 'ab', apnsEnvironment: 'sandbox' }, {}],
])('rejects a push to %j, whose provider has no variables', async (device, config) => {
  const result = await createPlatformPushSender(config).sendPush(device, { title: 'Due', body: 'Call', data: {} });

  expect(result).toEqual({ outcome: 'rejected', reason: 'NotConfigured' });
});
