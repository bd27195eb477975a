import { generateKeyPairSync } from 'node:crypto';
import { text } from 'node:stream/consumers';
import { jwtVerify } from 'jose';
import { startLoopbackServer } from '../../../test/loopbackServer.ts';
import { createFcmSender } from './fcmSender.ts';

const DEVICE = { provider: 'fcm', token: 'device-token' } as const;
const MESSAGE = { title: 'Reminder', body: 'Renew the passport', data: { itemId: 'item-1' } };
const CLIENT_EMAIL = 'push@save-search.example';

const requests: { url?: string; authorization?: string; body: string }[] = [];
const errorResponses: { status: number; details: object[]; headers?: Record<string, string> }[] = [];

const stub = await startLoopbackServer(async (request, response) => {
  requests.push({ url: request.url, authorization: request.headers.authorization, body: await text(request) });
  response.setHeader('content-type', 'application/json');
  if (request.url === '/token') {
    response.end(JSON.stringify({ access_token: 'access-token', expires_in: 3600, token_type: 'Bearer' }));
    return;
  }
  const error = errorResponses.shift();
  const body = error ? { error: { code: error.status, details: error.details } } : { name: 'messages/1' };
  response.writeHead(error?.status ?? 200, error?.headers).end(JSON.stringify(body));
});
afterEach(() => {
  errorResponses.length = 0;
});
afterAll(() => stub.stop());

const { privateKey, publicKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
const sender = createFcmSender({
  projectId: 'save-search',
  clientEmail: CLIENT_EMAIL,
  privateKey: privateKey.export({ type: 'pkcs8', format: 'pem' }).toString(),
  fetchImplementation: (url, options) => fetch(stub.url + new URL(String(url)).pathname, options),
});

const buildFcmError = (errorCode: string) => ({
  '@type': 'type.googleapis.com/google.firebase.fcm.v1.FcmError',
  errorCode,
});

it("posts the notification to the project's endpoint", async () => {
  expect(await sender.sendPush(DEVICE, MESSAGE)).toEqual({ outcome: 'sent' });

  const request = requests.at(-1);
  expect(request).toMatchObject({
    url: '/v1/projects/save-search/messages:send',
    authorization: 'Bearer access-token',
  });
  expect(JSON.parse(request?.body ?? '').message).toMatchObject({
    token: 'device-token',
    notification: { title: 'Reminder', body: 'Renew the passport' },
    data: { itemId: 'item-1' },
  });
});

it("requests one access token with the service account's signature", async () => {
  await sender.sendPush(DEVICE, MESSAGE);
  await sender.sendPush(DEVICE, MESSAGE);

  const tokenRequests = requests.filter((request) => request.url === '/token');
  const assertions = tokenRequests.map(({ body }) => new URLSearchParams(body).get('assertion') ?? '');
  expect(await Promise.all(assertions.map((assertion) => jwtVerify(assertion, publicKey)))).toMatchObject([
    { payload: { iss: CLIENT_EMAIL, scope: 'https://www.googleapis.com/auth/firebase.messaging' } },
  ]);
});

it.each([
  [404, 'UNREGISTERED', 'unregistered'],
  [400, 'INVALID_ARGUMENT', 'unregistered'],
  [403, 'SENDER_ID_MISMATCH', 'rejected'],
  [429, 'QUOTA_EXCEEDED', 'unavailable'],
  [500, 'INTERNAL', 'unavailable'],
])('classifies %i %s as %s', async (status, errorCode, outcome) => {
  errorResponses.push({ status, details: [buildFcmError(errorCode)] });

  expect(await sender.sendPush(DEVICE, MESSAGE)).toMatchObject({ outcome });
});

it('does not report the token as unregistered when the payload is invalid', async () => {
  const badRequest = { '@type': 'type.googleapis.com/google.rpc.BadRequest', fieldViolations: [{ field: 'data' }] };
  errorResponses.push({ status: 400, details: [buildFcmError('INVALID_ARGUMENT'), badRequest] });

  expect(await sender.sendPush(DEVICE, MESSAGE)).toMatchObject({ outcome: 'rejected' });
});

it('returns the delay of Retry-After', async () => {
  errorResponses.push({ status: 503, details: [buildFcmError('UNAVAILABLE')], headers: { 'retry-after': '120' } });

  expect(await sender.sendPush(DEVICE, MESSAGE)).toMatchObject({ outcome: 'unavailable', retryAfterMs: 120_000 });
});
