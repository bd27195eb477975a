import { jest } from '@jest/globals';
import { startTestServer } from '../../test/testServer.ts';

const server = await startTestServer();
afterAll(server.stop);
afterEach(() => jest.restoreAllMocks());

it.each([
  ['ECONNREFUSED', 'service_unavailable'],
  ['ECONNRESET', 'service_unavailable'],
  ['53300', 'service_unavailable'],
  ['57P01', 'service_unavailable'],
  ['23514', 'internal_error'],
])('answers the database error %s with %s', async (code, expectedCode) => {
  const user = await server.createUser();
  jest.spyOn(server.services.database, 'selectFrom').mockImplementationOnce(() => {
    throw Object.assign(new Error('Query failed'), { code });
  });

  const { body } = await server.sendRequest(user, 'GET', '/api/v1/items');

  expect(body.error.code).toBe(expectedCode);
});
