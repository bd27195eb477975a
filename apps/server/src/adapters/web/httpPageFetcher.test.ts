import { getEventListeners } from 'node:events';
import { gzipSync } from 'node:zlib';
import { startLoopbackServer } from '../../../test/loopbackServer.ts';
import { createHttpPageFetcher } from './httpPageFetcher.ts';

const MEGABYTE = 1024 * 1024;
const options = { locale: 'de' };
const fetcher = createHttpPageFetcher({ allowedAddresses: ['127.0.0.1'] });

const servers = [];
afterEach(() => Promise.all(servers.splice(0).map((server) => server.stop())));

async function startServer(handleRequest, host = '127.0.0.1') {
  const requests = [];
  const server = await startLoopbackServer((request, response) => {
    requests.push(request);
    handleRequest(request, response);
  }, host);
  servers.push(server);
  return { url: server.url, requests };
}

const sendText = (_request, response) => response.end('Hello');
const redirectTo = (location) => (_request, response) => response.writeHead(302, { location }).end();

/** "/3" redirects three times. */
function redirectRepeatedly(request, response) {
  const remainingCount = Number(request.url.slice(1));
  (remainingCount > 0 ? redirectTo(`/${remainingCount - 1}`) : sendText)(request, response);
}

function sendCompressed(contentType, byteCount) {
  const body = gzipSync(Buffer.alloc(byteCount), { level: 1 });
  return (_request, response) =>
    response.writeHead(200, { 'content-type': contentType, 'content-encoding': 'gzip' }).end(body);
}

describe('responses', () => {
  it('returns an error status without throwing', async () => {
    const { url } = await startServer((_request, response) => response.writeHead(404).end());

    expect(await fetcher.fetchPage(url, options)).toMatchObject({ statusCode: 404 });
  });

  it("asks for the user's language", async () => {
    const { url, requests } = await startServer(sendText);

    await fetcher.fetchPage(url, options);

    expect(requests[0].headers['accept-language']).toBe('de,en;q=0.8');
  });

  it.each([
    ['resets the connection', (_request, response) => response.destroy()],
    [
      'sends invalid gzip',
      (_request, response) => response.writeHead(200, { 'content-encoding': 'gzip' }).end('<html>'),
    ],
    ['never responds', () => undefined],
    ['never ends the body', (_request, response) => response.write('<html>')],
    [
      'ends the body early',
      (_request, response) => response.writeHead(200, { 'content-length': 99, connection: 'close' }).end('<html>'),
    ],
  ])('reports a server that %s as unreachable', async (_description, handleRequest) => {
    const { url } = await startServer(handleRequest);
    const { fetchPage } = createHttpPageFetcher({ allowedAddresses: ['127.0.0.1'], timeoutMs: 200 });

    await expect(fetchPage(url, options)).rejects.toMatchObject({ code: 'unreachable' });
  });
});

describe('signal', () => {
  it('is released after the response', async () => {
    const { url } = await startServer(sendText);
    const { signal } = new AbortController();

    await fetcher.fetchPage(url, { ...options, signal });

    expect(getEventListeners(signal, 'abort')).toHaveLength(0);
  });

  it('rejects a request if it is already aborted', async () => {
    const { url } = await startServer(sendText);

    await expect(fetcher.fetchPage(url, { ...options, signal: AbortSignal.abort() })).rejects.toMatchObject({
      code: 'unreachable',
    });
  });

  it('ends a request in progress', async () => {
    const controller = new AbortController();
    const { url } = await startServer(() => controller.abort());

    await expect(fetcher.fetchPage(url, { ...options, signal: controller.signal })).rejects.toMatchObject({
      code: 'unreachable',
    });
  });
});

describe('limits', () => {
  it('follows 10 redirects', async () => {
    const { url } = await startServer(redirectRepeatedly);

    const page = await fetcher.fetchPage(`${url}/10`, options);

    expect([page.url, page.body.toString()]).toEqual([`${url}/0`, 'Hello']);
  });

  it('refuses 11 redirects', async () => {
    const { url } = await startServer(redirectRepeatedly);

    await expect(fetcher.fetchPage(`${url}/11`, options)).rejects.toMatchObject({ code: 'refused' });
  });

  describe.each([
    ['text/html', 10 * MEGABYTE],
    ['application/pdf', 25 * MEGABYTE],
  ])('%s', (contentType, maxBytes) => {
    it(`accepts ${maxBytes} decompressed bytes`, async () => {
      const { url } = await startServer(sendCompressed(contentType, maxBytes));

      expect((await fetcher.fetchPage(url, options)).body.length).toBe(maxBytes);
    });

    it('refuses one more byte', async () => {
      const { url } = await startServer(sendCompressed(contentType, maxBytes + 1));

      await expect(fetcher.fetchPage(url, options)).rejects.toMatchObject({ code: 'too_large' });
    });
  });
});

describe('address filter', () => {
  it.each(['127.0.0.1', 'localhost', '2130706433', '[::ffff:127.0.0.1]'])(
    'refuses the host %s by default',
    async (host) => {
      const { url, requests } = await startServer(sendText);
      const { fetchPage } = createHttpPageFetcher({ allowedAddresses: [] });

      await expect(fetchPage(url.replace('127.0.0.1', host), options)).rejects.toMatchObject({ code: 'refused' });
      expect(requests).toHaveLength(0);
    },
  );

  it('follows a redirect to another server on an allowed address', async () => {
    const destination = await startServer(sendText);
    const { url } = await startServer(redirectTo(destination.url));

    expect((await fetcher.fetchPage(url, options)).url).toBe(`${destination.url}/`);
  });

  // macOS assigns only 127.0.0.1 to the loopback interface.
  const itOnLinux = process.platform === 'linux' ? it : it.skip;
  itOnLinux('refuses a redirect to a private address that is not allowed', async () => {
    const destination = await startServer(sendText, '127.0.0.2');
    const { url } = await startServer(redirectTo(destination.url));

    await expect(fetcher.fetchPage(url, options)).rejects.toMatchObject({ code: 'refused' });
    expect(destination.requests).toHaveLength(0);
  });

  it('refuses a redirect to another scheme', async () => {
    const destination = await startServer(sendText);
    const { url } = await startServer(redirectTo(destination.url.replace('http', 'ftp')));

    await expect(fetcher.fetchPage(url, options)).rejects.toMatchObject({ code: 'refused' });
  });
});
