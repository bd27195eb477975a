import { once } from 'node:events';
import { createServer } from 'node:http';
import { getAccountEndpoint, listItemsEndpoint } from '@save-search/contract';
import { createFakeDevice } from '../../../test/fakeDevice';
import { createApiClient } from './apiClient';

const handleRequest = jest.fn();
const httpServer = createServer(handleRequest);

beforeAll(() => once(httpServer.listen(0, '127.0.0.1'), 'listening'));
afterAll(() => httpServer.close().closeAllConnections());

let options;
let api;
beforeEach(() => {
  handleRequest.mockReset();
  options = {
    device: createFakeDevice({ serverUrl: `http://127.0.0.1:${httpServer.address().port}` }),
    getSessionToken: jest.fn(() => 'token'),
    onSessionRejected: jest.fn(),
    onReachabilityChange: jest.fn(),
  };
  api = createApiClient(options);
});

function respondWith(status, body) {
  handleRequest.mockImplementation((_request, response) => response.writeHead(status).end(body));
}

it('percent-encodes a query value', async () => {
  respondWith(200, '{}');

  await api.callEndpoint(listItemsEndpoint, { query: { tag: 'c++ & go' } });

  expect(handleRequest.mock.calls[0][0].url).toBe('/api/v1/items?tag=c%2B%2B+%26+go');
});

it('omits an undefined query value', async () => {
  respondWith(200, '{}');

  await api.callEndpoint(listItemsEndpoint, { query: { tag: 'go', cursor: undefined } });

  expect(handleRequest.mock.calls[0][0].url).toBe('/api/v1/items?tag=go');
});

it('counts a timeout as offline', async () => {
  const request = api.callEndpoint(getAccountEndpoint, {}, { timeoutMs: 20 });

  await expect(request).rejects.toMatchObject({ name: 'OfflineError' });
  expect(options.onReachabilityChange).toHaveBeenLastCalledWith(false);
});

it('keeps the session after a timeout', async () => {
  await expect(api.callEndpoint(getAccountEndpoint, {}, { timeoutMs: 20 })).rejects.toThrow();

  expect(options.onSessionRejected).not.toHaveBeenCalled();
});

it('stays offline when a response arrives after the network is lost', async () => {
  handleRequest.mockImplementation((_request, response) => {
    response.end('{}');
    options.device.controls.setNetworkStatus('offline');
  });

  await api.callEndpoint(getAccountEndpoint, {});

  expect(options.onReachabilityChange).toHaveBeenLastCalledWith(false);
});

it.each([
  [502, '<h1>Bad Gateway</h1>', { name: 'OfflineError' }],
  [413, '<h1>Too large</h1>', { code: 'file_too_large' }],
  [429, '<h1>Too many requests</h1>', { code: 'rate_limited' }],
  [401, '<h1>Proxy sign-in</h1>', { code: 'internal_error' }],
  [403, '{"error":{"code":"premium_required","message":"No plan"}}', { code: 'premium_required' }],
])('turns status %i with body %s into %j', async (status, body, expectedError) => {
  respondWith(status, body);

  await expect(api.callEndpoint(getAccountEndpoint, {})).rejects.toMatchObject(expectedError);
});

it('rejects a response for the previous user without ending the new session', async () => {
  respondWith(200, '{}');
  const request = api.callEndpoint(getAccountEndpoint, {});

  options.getSessionToken.mockReturnValue('other-token');

  await expect(request).rejects.toMatchObject({ code: 'unauthorized' });
  expect(options.onSessionRejected).not.toHaveBeenCalled();
});

it('sends no session token to a signed URL', async () => {
  respondWith(200, 'pixels');

  await api.downloadFile({ url: `${options.device.serverUrl}/media/1`, path: 'photo.jpg' });

  expect(handleRequest.mock.lastCall[0].headers.authorization).toBeUndefined();
});
