import { randomUUID } from 'node:crypto';
import { jest } from '@jest/globals';
import { startTestServer } from '../../../test/testServer.ts';
import { HOUR_MS, MINUTE_MS } from '../../clock.ts';

const server = await startTestServer();
afterAll(server.stop);
// Each test starts a new window of the rate limits.
beforeEach(() => server.clock.advanceTime(HOUR_MS));

async function requestMagicLink(email = `${randomUUID()}@example.com`) {
  await server.callApi(null, 'POST', '/api/v1/auth/magic-links', { email });
  const { text } = server.emails.at(-1);
  return { email, token: text.match(/\/sign-in#token=(\S+)/)[1], code: text.match(/^\d{6}$/m)[0] };
}

function createSession(body: object) {
  return server.sendRequest(null, 'POST', '/api/v1/auth/sessions', body);
}

it("creates an account with the device's locale and time zone at the first sign-in", async () => {
  const { email, token } = await requestMagicLink();

  const { body } = await createSession({ token, locale: 'pt', timezone: 'Europe/Lisbon' });

  expect(body).toMatchObject({
    isNewUser: true,
    user: { email, locale: 'pt', timezone: 'Europe/Lisbon', plan: 'free' },
  });
});

it('signs in from a device whose time zone is an offset', async () => {
  const { token } = await requestMagicLink();

  const { body } = await createSession({ token, timezone: 'GMT+05:30' });

  expect(body).toMatchObject({ user: { timezone: 'Asia/Kolkata' } });
});

it.each(['r&d@example.com', "a!#$%*/=?^`{|}~'@example.com", 'ana@example.xn--p1ai'])(
  'signs in as %s',
  async (email) => {
    const { code } = await requestMagicLink(email);

    const { body } = await createSession({ email, code });

    expect(body).toMatchObject({ user: { email } });
  },
);

it.each(['ana@example', 'ana@example.com, rui@example.com', 'Ana <ana@example.com>'])(
  'refuses the address %j',
  async (email) => {
    const response = await server.sendRequest(null, 'POST', '/api/v1/auth/magic-links', { email });

    expect(response.status).toBe(400);
  },
);

it('signs in to the existing account for an address in another letter case', async () => {
  const user = await server.createUser({ email: 'anna@example.com' });
  const { token } = await requestMagicLink(' Anna@Example.com ');

  const { body } = await createSession({ token });

  expect(body).toMatchObject({ isNewUser: false, user: { id: user.id } });
});

it('signs in with the code', async () => {
  const { email, code } = await requestMagicLink();

  const { body: session } = await createSession({ email, code });

  expect(await server.callApi(session, 'GET', '/api/v1/account')).toMatchObject({ email });
});

it('accepts only one of two concurrent requests with the same token', async () => {
  const { token } = await requestMagicLink();

  const responses = await Promise.all([createSession({ token }), createSession({ token })]);

  expect(responses.map((response) => response.status).sort()).toEqual([200, 401]);
});

it('rejects a token after 15 minutes', async () => {
  const { token } = await requestMagicLink();

  server.clock.advanceTime(15 * MINUTE_MS);

  expect((await createSession({ token })).body.error.code).toBe('invalid_sign_in');
});

it('rejects the correct code after five wrong attempts', async () => {
  const { email, code } = await requestMagicLink();
  for (let attempt = 0; attempt < 5; attempt += 1) {
    await createSession({ email, code: 'xxxxxx' });
  }

  expect((await createSession({ email, code })).status).toBe(401);
});

it('refuses a sixth email to one address within an hour', async () => {
  const email = 'frequent@example.com';
  await Promise.all(Array.from({ length: 5 }, () => requestMagicLink(email)));

  const response = await server.sendRequest(null, 'POST', '/api/v1/auth/magic-links', { email });

  expect(response.status).toBe(429);
});

it('states the rest of the hour when it refuses an email', async () => {
  const email = 'limited@example.com';
  await Promise.all(Array.from({ length: 5 }, () => requestMagicLink(email)));
  server.clock.advanceTime(20 * MINUTE_MS);

  const { body } = await server.sendRequest(null, 'POST', '/api/v1/auth/magic-links', { email });

  expect(Math.ceil(body.error.retryAfterSeconds / 60)).toBe(40);
});

it('refuses the 61st email from one IP address within an hour', async () => {
  await Promise.all(Array.from({ length: 60 }, () => requestMagicLink()));

  await expect(requestMagicLink()).rejects.toThrow('limit of 60 sign-in emails an hour');
});

it('refuses exactly one of 61 concurrent emails from one IP address', async () => {
  const requestEmail = () =>
    server.sendRequest(null, 'POST', '/api/v1/auth/magic-links', { email: `${randomUUID()}@example.com` });

  const responses = await Promise.all(Array.from({ length: 61 }, requestEmail));

  expect(responses.filter(({ status }) => status !== 204)).toMatchObject([
    { status: 429, body: { error: { message: expect.stringContaining('60 sign-in emails an hour') } } },
  ]);
});

describe('an email that SMTP refuses', () => {
  async function requestRefusedEmail(email: string) {
    const sendEmail = jest.spyOn(server.services.email, 'sendEmail').mockRejectedValue(new Error('451 Try later'));
    await server.sendRequest(null, 'POST', '/api/v1/auth/magic-links', { email });
    const [refusedEmail] = sendEmail.mock.lastCall;
    sendEmail.mockRestore();
    return refusedEmail;
  }

  it('does not count toward the limit of its address', async () => {
    const email = 'outage@example.com';
    await Promise.all(Array.from({ length: 4 }, () => requestMagicLink(email)));
    await requestRefusedEmail(email);

    await requestMagicLink(email);

    expect(server.emails.filter(({ to }) => to === email)).toHaveLength(5);
  });

  it('leaves no valid code', async () => {
    const email = 'unsent@example.com';
    const { text } = await requestRefusedEmail(email);

    const response = await createSession({ email, code: text.match(/^\d{6}$/m)[0] });

    expect(response.status).toBe(401);
  });
});

it('stores neither the token nor the code', async () => {
  const { email, token, code } = await requestMagicLink();

  const row = await server.services.database
    .selectFrom('magicLinks')
    .selectAll()
    .where('email', '=', email)
    .executeTakeFirst();

  expect(Object.values(row)).not.toContain(token);
  expect(Object.values(row)).not.toContain(code);
});

it('rejects a revoked session', async () => {
  const user = await server.createUser();

  const revocation = await server.sendRequest(user, 'DELETE', '/api/v1/auth/sessions/current');

  expect(revocation.status).toBe(204);
  expect((await server.sendRequest(user, 'GET', '/api/v1/account')).status).toBe(401);
});

it('rejects a session ID without its signature', async () => {
  const user = await server.createUser();
  const [sessionId] = user.sessionToken.split('.');

  const response = await server.sendRequest({ sessionToken: `${sessionId}.forged` }, 'GET', '/api/v1/account');

  expect(response.status).toBe(401);
});
