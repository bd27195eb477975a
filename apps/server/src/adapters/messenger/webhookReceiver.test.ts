import { buildMessage, buildTextMessage } from '../../../dev/fakes/webhookMessages.ts';
import { buildMessagesBody, FAKE_WEBHOOK_OPTIONS, signWebhookBody } from '../../../dev/fakes/webhookRequests.ts';
import { readWebhookFixture } from '../../../test/webhookFixtures.ts';
import { InvalidSignatureError } from './messengerErrors.ts';
import { createWebhookReceiver } from './webhookReceiver.ts';

const SENDER = { userId: 'US.15550000000000001111', phone: '15550001111' };
const HIDDEN_SENDER = { userId: 'US.15550000000000003333', phone: null };

function parseBody(webhookBody: object, options = FAKE_WEBHOOK_OPTIONS) {
  const { headers, body } = signWebhookBody(webhookBody);
  return createWebhookReceiver(options).parseWebhookEvents(Buffer.from(body), headers['x-hub-signature-256']);
}

const parseFixture = (name: string) => parseBody(readWebhookFixture(name));

it.each([
  ['text', { kind: 'text', text: 'Try the café near the station ☕\nAsk for pão de queijo 😋' }],
  ['image', { kind: 'media', mediaId: '155500000000101', mimeType: 'image/jpeg', caption: 'Lunch receipt' }],
  ['audio-voice', { kind: 'media', mimeType: 'audio/ogg; codecs=opus', caption: '' }],
  ['document', { kind: 'media', fileName: 'Lease 2027.pdf', caption: 'Signed lease' }],
  ['video', { kind: 'media', mimeType: 'video/mp4' }],
  ['location', { location: { lat: -6.2, lng: 106.8 } }],
  ['location-named', { location: { placeName: 'Example Bakery', placeAddress: '1 Example Street, Lisbon' } }],
  ['contacts', { contactTexts: ['Dana Plumber\nExample Plumbing\n+1 555-000-4444\ndana@example.com'] }],
  ['interactive-list-reply', { selectionId: 'item:1' }],
  ['interactive-button-reply', { selectionId: 'reminder:1:confirm' }],
  ['template-button', { selectionId: 'digest:stop' }],
  ['system-changed-number', { newIdentity: { userId: 'US.15550000000000005555', phone: '15550005555' } }],
  ['system-changed-user-id', { newIdentity: { userId: 'US.15550000000000006666', phone: null } }],
  ['unsupported', { kind: 'unsupported', mayBelongToAlbum: false }],
  ['unsupported-edit', { kind: 'ignored' }],
  ['edit', { kind: 'ignored' }],
  ['revoke', { kind: 'ignored' }],
  ['sticker', { kind: 'ignored' }],
  ['reaction', { kind: 'ignored' }],
  ['reaction-removed', { kind: 'ignored' }],
])('parses the content of message-%s', (name, content) => {
  expect(parseFixture(`message-${name}`).messages).toMatchObject([{ content }]);
});

it.each([
  ['text', { sender: SENDER, sentAt: new Date('2027-01-08T12:00:01Z'), isForwarded: false, quotedMessageId: null }],
  ['text-username-only', { sender: HIDDEN_SENDER }],
  ['text-forwarded-link', { isForwarded: true }],
  ['audio-forwarded', { isForwarded: true }],
  ['text-reply', { quotedMessageId: 'wamid.TEST_IN_TEXT_FORWARDED_LINK' }],
  ['system-changed-number', { sender: SENDER }],
  ['system-changed-user-id', { sender: HIDDEN_SENDER }],
])('parses the envelope of message-%s', (name, expectedFields) => {
  expect(parseFixture(`message-${name}`).messages).toMatchObject([expectedFields]);
});

it('parses the messages of every entry and change', () => {
  const phones = parseFixture('batch-mixed').messages.map((message) => message.sender.phone);

  expect(phones).toEqual(['15550001111', '15550001111', '15550002222', null]);
});

it('classifies a failed status', () => {
  expect(parseFixture('status-failed-131047').deliveryFailures).toEqual([
    { reference: 'outbound:3', kind: 'window_closed', code: 131047 },
  ]);
});

it.each(['sent', 'delivered', 'read', 'played'])('returns no event for the status %s', (status) => {
  expect(parseFixture(`status-${status}`)).toEqual({ messages: [], deliveryFailures: [] });
});

it('recognizes a file that WhatsApp refused for its size', () => {
  const message = { ...buildMessage({ from: SENDER.phone }, 'unsupported', {}), errors: [{ code: 131052 }] };

  expect(parseBody(buildMessagesBody([message])).messages).toMatchObject([{ content: { kind: 'oversized_media' } }]);
});

it.each(['hologram', 'constructor', 'interactive', 'image'])('treats %s without content as unsupported', (type) => {
  const body = buildMessagesBody([buildMessage({ from: SENDER.phone }, type, undefined)]);

  expect(parseBody(body).messages).toMatchObject([{ content: { kind: 'unsupported' } }]);
});

it('keeps the other messages of a body when one has no sender', () => {
  const messages = [buildTextMessage({ body: 'Anonymous' }), buildTextMessage({ from: SENDER.phone, body: 'Valid' })];

  expect(parseBody(buildMessagesBody(messages)).messages).toMatchObject([{ content: { text: 'Valid' } }]);
});

it('ignores the messages of another business number', () => {
  const options = { ...FAKE_WEBHOOK_OPTIONS, phoneNumberId: '1' };

  expect(parseBody(readWebhookFixture('message-text'), options).messages).toEqual([]);
});

it('refuses the signature of another app secret', () => {
  const options = { ...FAKE_WEBHOOK_OPTIONS, appSecret: 'other' };

  expect(() => parseBody(readWebhookFixture('message-text'), options)).toThrow(InvalidSignatureError);
});
