import { generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';
import { createSecureServer, type IncomingHttpHeaders } from 'node:http2';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { jwtVerify } from 'jose';
import selfsigned from 'selfsigned';
import { createApnsSender } from './apnsSender.ts';

const DEVICE = { provider: 'apns', token: 'a1b2c3', apnsEnvironment: 'production' } as const;
const MESSAGE = { title: 'Reminder', body: 'Renew the passport', data: { itemId: 'item-1' } };

const requests: { headers: IncomingHttpHeaders; body: unknown }[] = [];
const errorResponses: { status: number; body: object }[] = [];

const certificate = selfsigned.generate(undefined, { keySize: 2048, algorithm: 'sha256' });
const stub = createSecureServer({ key: certificate.private, cert: certificate.cert }, async (request, response) => {
  requests.push({ headers: request.headers, body: JSON.parse(await text(request)) });
  const errorResponse = errorResponses.at(-1);
  response.writeHead(errorResponse?.status ?? 200).end(errorResponse ? JSON.stringify(errorResponse.body) : '');
});
await once(stub.listen(0, '127.0.0.1'), 'listening');

const { privateKey, publicKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
const sender = createApnsSender({
  privateKey: privateKey.export({ type: 'pkcs8', format: 'pem' }).toString(),
  keyId: 'KEY123',
  teamId: 'TEAM123',
  bundleId: 'com.example.savesearch',
  connection: { address: '127.0.0.1', port: (stub.address() as AddressInfo).port, rejectUnauthorized: false },
});

afterEach(() => {
  errorResponses.length = 0;
});
afterAll(async () => {
  await sender.close();
  await new Promise((resolve) => stub.close(resolve));
});

it("posts an alert with the custom keys to the device's path", async () => {
  expect(await sender.sendPush(DEVICE, MESSAGE)).toEqual({ outcome: 'sent' });
  expect(requests.at(-1)).toMatchObject({
    headers: { ':path': '/3/device/a1b2c3', 'apns-topic': 'com.example.savesearch', 'apns-push-type': 'alert' },
    body: { aps: { alert: { title: 'Reminder', body: 'Renew the passport' } }, itemId: 'item-1' },
  });
});

it("authenticates with a token that the team's key signed", async () => {
  await sender.sendPush(DEVICE, MESSAGE);

  const token = requests.at(-1)?.headers.authorization?.replace(/^bearer /i, '') ?? '';
  expect(await jwtVerify(token, publicKey)).toMatchObject({
    protectedHeader: { alg: 'ES256', kid: 'KEY123' },
    payload: { iss: 'TEAM123' },
  });
});

it('reports since when a token is unregistered', async () => {
  errorResponses.push({ status: 410, body: { reason: 'Unregistered', timestamp: Date.UTC(2027, 0, 1) } });

  expect(await sender.sendPush(DEVICE, MESSAGE)).toEqual({
    outcome: 'unregistered',
    unregisteredAt: new Date('2027-01-01T00:00:00Z'),
  });
});

it.each([
  [400, 'BadDeviceToken', 'rejected'],
  [403, 'InvalidProviderToken', 'rejected'],
  [403, 'ExpiredProviderToken', 'unavailable'],
  [429, 'TooManyRequests', 'unavailable'],
  [500, 'InternalServerError', 'unavailable'],
  [503, 'ServiceUnavailable', 'unavailable'],
])('classifies %i %s as %s', async (status, reason, outcome) => {
  errorResponses.push({ status, body: { reason } });

  expect(await sender.sendPush(DEVICE, MESSAGE)).toMatchObject({ outcome });
});
