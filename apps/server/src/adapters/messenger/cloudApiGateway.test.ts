import { startGraphApiStub } from '../../../test/graphApiStub.ts';
import { startLoopbackServer } from '../../../test/loopbackServer.ts';
import { createCloudApiGateway, isAllowedMediaUrl } from './cloudApiGateway.ts';
import { classifyError, MediaTooLargeError, MessengerError, MessengerOutageError } from './messengerErrors.ts';
import type { OutboundContent, OutboundMessage } from './messengerGateway.ts';

const TEXT: OutboundContent = { kind: 'text', text: 'Hello' };
const FILE_CONTENT = Buffer.from('0123456789');

const stub = await startGraphApiStub();
const gateway = createCloudApiGateway(stub.gatewayOptions);
afterAll(() => stub.stop());

/** Returns the request body that the stub accepted. */
async function sendContent(content: OutboundContent, fields: Partial<OutboundMessage> = {}) {
  const recipient = { userId: 'US.1111', phone: '15550001111' };
  const id = await gateway.sendMessage({ recipient, content, quotedMessageId: null, reference: 'a:1', ...fields });
  return stub.sentMessages.find((message) => message.id === id)?.body;
}

const sendFile = (mimeType: string) =>
  sendContent({ kind: 'file', content: FILE_CONTENT, mimeType, fileName: 'Lease', caption: 'Signed' });

describe('sendMessage', () => {
  it('addresses the user ID, with the quoted message and the reference', async () => {
    expect(await sendContent(TEXT, { quotedMessageId: 'wamid.1' })).toEqual({
      messaging_product: 'whatsapp',
      recipient_type: 'individual',
      recipient: 'US.1111',
      context: { message_id: 'wamid.1' },
      biz_opaque_callback_data: 'a:1',
      type: 'text',
      text: { body: 'Hello', preview_url: false },
    });
  });

  it('addresses the phone number of a recipient without a user ID', async () => {
    const body = await sendContent(TEXT, { recipient: { userId: null, phone: '15550001111' } });

    expect(body?.to).toBe('+15550001111');
  });

  it.each<[OutboundContent, object]>([
    [{ kind: 'reaction', messageId: 'wamid.1', emoji: '✅' }, { reaction: { message_id: 'wamid.1', emoji: '✅' } }],
    [{ kind: 'location', location: { lat: 1, lng: 2 } }, { location: { latitude: 1, longitude: 2 } }],
  ])('sends %j', async (content, expectedBody) => {
    expect(await sendContent(content)).toMatchObject(expectedBody);
  });

  it('shortens a text to 4,096 characters', async () => {
    expect((await sendContent({ kind: 'text', text: 'a'.repeat(5000) }))?.text?.body).toBe(`${'a'.repeat(4095)}…`);
  });

  it('shortens the fields of a list to their limits', async () => {
    const row = { selectionId: 'item:1', title: 'a'.repeat(99), description: 'b'.repeat(99) };

    const body = await sendContent({ kind: 'list', text: '1 match', buttonLabel: 'c'.repeat(99), rows: [row] });

    expect(body?.interactive?.action).toEqual({
      button: `${'c'.repeat(19)}…`,
      sections: [{ rows: [{ id: 'item:1', title: `${'a'.repeat(23)}…`, description: `${'b'.repeat(71)}…` }] }],
    });
  });

  it("sends a template's parameters on one line, and its button's payload", async () => {
    const template = { name: 'daily_digest', languageCode: 'en', buttonSelectionId: 'digest:stop' };

    const body = await sendContent({ kind: 'template', ...template, parameters: ['One\n\ttwo'] });

    expect(body?.template?.components).toEqual([
      { type: 'body', parameters: [{ type: 'text', text: 'One two' }] },
      {
        type: 'button',
        sub_type: 'quick_reply',
        index: '0',
        parameters: [{ type: 'payload', payload: 'digest:stop' }],
      },
    ]);
  });

  it('uploads the bytes of a file', async () => {
    const body = await sendFile('image/jpeg');

    expect(stub.getMedia(body?.image?.id ?? '')).toEqual({
      content: FILE_CONTENT,
      metadata: { mime_type: 'image/jpeg' },
    });
  });

  it.each([
    ['audio/ogg', { type: 'audio' }],
    ['video/mp4', { video: { caption: 'Signed' } }],
    ['application/pdf', { document: { caption: 'Signed', filename: 'Lease' } }],
  ])('selects the message type for %s', async (mimeType, expectedBody) => {
    expect(await sendFile(mimeType)).toMatchObject(expectedBody);
  });

  it.each([
    [130429, 'transient'],
    [131056, 'transient'],
    [131000, 'transient'],
    ['reset', 'transient'],
    ['bad_gateway', 'transient'],
    [131047, 'window_closed'],
    [131026, 'undeliverable'],
    [100, 'invalid_request'],
    [0, 'configuration'],
    [190, 'configuration'],
    [250, 'configuration'],
    [132001, 'configuration'],
  ] as const)('fails for %s with a %s error', async (fault, expectedKind) => {
    stub.failNextRequests(fault);

    expect(await sendContent(TEXT).catch(classifyError)).toMatchObject({ kind: expectedKind });
  });
});

describe('fetchMedia', () => {
  it('downloads a file of exactly maxBytes', async () => {
    expect(await gateway.fetchMedia(stub.addMedia(FILE_CONTENT), 10)).toEqual(FILE_CONTENT);
  });

  it('refuses a file whose declared size exceeds maxBytes', async () => {
    const mediaId = stub.addMedia(FILE_CONTENT, { file_size: '11' });

    await expect(gateway.fetchMedia(mediaId, 10)).rejects.toThrow(MediaTooLargeError);
  });

  it('refuses a file whose actual size exceeds maxBytes', async () => {
    const mediaId = stub.addMedia(FILE_CONTENT, { file_size: 1 });

    await expect(gateway.fetchMedia(mediaId, 9)).rejects.toThrow(MediaTooLargeError);
  });

  it.each([131000, 190, 'reset', 'bad_gateway'] as const)('reports an outage for %s', async (fault) => {
    stub.failNextRequests(fault);

    await expect(gateway.fetchMedia(stub.addMedia(FILE_CONTENT), 10)).rejects.toThrow(MessengerOutageError);
  });

  it('reports no outage for an expired media ID', async () => {
    await expect(gateway.fetchMedia('expired', 10)).rejects.toThrow(MessengerError);
  });

  it('sends no request to an origin outside the allowlist', async () => {
    let requestCount = 0;
    const otherServer = await startLoopbackServer((_request, response) => response.end(String((requestCount += 1))));

    const download = gateway.fetchMedia(stub.addMedia(FILE_CONTENT, { url: otherServer.url }), 10);

    await expect(download.finally(otherServer.stop)).rejects.toThrow('not in the allowlist');
    expect(requestCount).toBe(0);
  });
});

describe('isAllowedMediaUrl', () => {
  it.each([
    ['https://lookaside.fbsbx.com/file', true],
    ['http://lookaside.fbsbx.com/file', false],
    ['https://fbsbx.com.example/file', false],
    ['https://fbsbx.com@media.example/file', false],
  ])('classifies the URL %s with isAllowed %s', (url, expected) => {
    expect(isAllowedMediaUrl(new URL(url), stub.gatewayOptions.apiUrl)).toBe(expected);
  });
});
