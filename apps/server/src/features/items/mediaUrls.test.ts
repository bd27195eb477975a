import { randomUUID } from 'node:crypto';
import { startTestServer } from '../../../test/testServer.ts';
import { MINUTE_MS } from '../../clock.ts';
import { createMediaUrl } from './mediaUrls.ts';

const server = await startTestServer();
afterAll(server.stop);

describe('media URLs', () => {
  async function storeFile(mimeType: string, fileName = 'file') {
    const key = `${randomUUID()}/${randomUUID()}/original`;
    await server.services.mediaStore.writeFile(key, '0123456789');
    return createMediaUrl(server.services, { key, mimeType, fileName });
  }

  it('serve a byte range', async () => {
    const response = await fetch(await storeFile('audio/mp4'), { headers: { range: 'bytes=2-4' } });

    expect([response.status, await response.text()]).toEqual([206, '234']);
  });

  it.each(['text/html', 'image/svg+xml'])('serve %s as a download', async (mimeType) => {
    const { headers } = await fetch(await storeFile(mimeType));

    expect(headers.get('content-type')).toBe('application/octet-stream');
    expect(headers.get('content-disposition')).toMatch(/^attachment/);
  });

  it('encode a file name with quotes, line breaks and other scripts', async () => {
    const { headers } = await fetch(await storeFile('application/pdf', 'a"\r\nب.pdf'));

    expect(headers.get('content-disposition')).toContain("filename*=UTF-8''a%22%0D%0A%D8%A8.pdf");
  });

  it('stop working when a parameter is changed', async () => {
    const url = await storeFile('audio/mp4');

    expect((await fetch(url.replace('audio', 'video'))).status).toBe(403);
  });

  it('expire within 30 minutes', async () => {
    const url = await storeFile('audio/mp4');

    server.clock.advanceTime(30 * MINUTE_MS);

    expect((await fetch(url)).status).toBe(403);
  });
});
