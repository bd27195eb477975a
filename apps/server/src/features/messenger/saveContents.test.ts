import { MAX_MEDIA_BYTES } from '@save-search/contract';
import { buildLocationMessage, buildMessage } from '../../../dev/fakes/webhookMessages.ts';
import { createImage } from '../../../test/sampleFiles.ts';
import { buildPhotoMessage, createLinkedUser } from '../../../test/testChat.ts';
import type { TestUser } from '../../../test/testClient.ts';
import { startTestServer } from '../../../test/testServer.ts';
import { addMilliseconds, SECOND_MS } from '../../clock.ts';

const server = await startTestServer();
afterAll(server.stop);

const photoMediaId = server.messenger.addMedia(await createImage(8, 8).jpeg().toBuffer());

let user: TestUser;
beforeEach(async () => {
  user = await createLinkedUser(server);
});

describe('text', () => {
  it('becomes a note with its tags', async () => {
    await server.deliverText(user, 'Try the café ☕ #lisbon');

    expect(await server.listItems(user)).toMatchObject([
      {
        type: 'text',
        source: 'messenger',
        note: 'Try the café ☕ #lisbon',
        tags: [{ name: 'lisbon', source: 'user' }],
      },
    ]);
  });

  it('is acknowledged with only a reaction', async () => {
    const message = await server.deliverText(user, 'Buy stamps');

    expect(server.listSentMessages(user)).toMatchObject([{ content: { messageId: message.id, emoji: '✅' } }]);
  });

  it('becomes one link for each URL', async () => {
    await server.deliverText(user, `Compare ${server.url}/a ${server.url}/b`);

    const items = await server.listItems(user);
    expect(items.toSorted((first, second) => first.url.localeCompare(second.url))).toMatchObject([
      { type: 'link', url: `${server.url}/a`, note: 'Compare' },
      { type: 'link', url: `${server.url}/b`, note: 'Compare' },
    ]);
  });

  it('gives no tags when forwarded', async () => {
    await server.deliverText(user, 'Wow #viral', { isForwarded: true });

    expect(await server.listItems(user)).toMatchObject([{ tags: [] }]);
  });

  it('is saved with a NUL character and a lone surrogate', async () => {
    await server.deliverText(user, 'a\0b\ud800');

    expect(await server.listItems(user)).toMatchObject([{ note: 'ab\ufffd' }]);
  });

  it('keeps the time of sending when its webhook is delayed', async () => {
    await server.deliverText(user, 'Buy stamps', { sentAt: new Date('2025-06-01T10:00:00Z') });

    expect(await server.listItems(user)).toMatchObject([{ createdAt: '2025-06-01T10:00:00.000Z' }]);
  });
});

describe('media', () => {
  it('takes its caption as the note and tags', async () => {
    await server.deliverMessage(buildPhotoMessage(user, photoMediaId, { caption: 'Lunch #receipt' }));

    expect(await server.listItems(user)).toMatchObject([{ type: 'photo', note: 'Lunch', tags: [{ name: 'receipt' }] }]);
  });

  it('is a photo when an image is sent as a file', async () => {
    await server.deliverMessage(buildPhotoMessage(user, photoMediaId, { type: 'document', fileName: 'scan.jpg' }));

    expect(await server.listItems(user)).toMatchObject([{ type: 'photo', fileName: 'scan.jpg' }]);
  });

  it('is refused above 25 MB', async () => {
    const mediaId = server.messenger.addMedia(Buffer.alloc(MAX_MEDIA_BYTES + 1));

    await server.deliverMessage(buildPhotoMessage(user, mediaId));

    expect(server.listSentTexts(user)).toEqual(['File too large (max 25 MB).']);
    expect(await server.listItems(user)).toEqual([]);
  });
});

describe('other kinds', () => {
  it('saves a location under its name', async () => {
    const location = { latitude: 38.7107, longitude: -9.1421, name: 'Example Bakery' };

    await server.deliverMessage(buildLocationMessage({ from: user.messengerPhone, ...location }));

    expect(await server.listItems(user)).toMatchObject([{ title: 'Example Bakery', lat: 38.7107, lng: -9.1421 }]);
  });

  it('saves a contact as a note', async () => {
    const contact = { name: { formatted_name: 'Dana Plumber' }, phones: [{ phone: '+1 555-000-4444' }] };

    await server.deliverMessage(buildMessage({ from: user.messengerPhone }, 'contacts', [contact]));

    expect(await server.listItems(user)).toMatchObject([
      { title: 'Dana Plumber', note: 'Dana Plumber\n+1 555-000-4444' },
    ]);
  });

  it('does not answer a sticker', async () => {
    await server.deliverMessage(buildMessage({ from: user.messengerPhone }, 'sticker', { id: '1' }));

    expect(server.listSentMessages(user)).toEqual([]);
  });

  it('explains that a poll cannot be saved', async () => {
    await server.deliverMessage(buildMessage({ from: user.messengerPhone }, 'unsupported', { type: 'poll_creation' }));

    expect(server.listSentTexts(user)).toEqual([expect.stringContaining('can’t be saved')]);
  });

  it('does not answer the unsupported message that accompanies an album', async () => {
    const companion = buildMessage({ from: user.messengerPhone }, 'unsupported', {});

    await server.messenger.replayMessages(server.url, [companion, buildPhotoMessage(user, photoMediaId)]);
    await server.runDelayedJobs();

    expect(server.listSentMessages(user)).toMatchObject([{ content: { emoji: '✅' } }]);
  });
});

describe('duplicates', () => {
  it('add their caption to the existing item', async () => {
    await server.deliverMessage(buildPhotoMessage(user, photoMediaId, { caption: 'Lunch' }));
    await server.deliverMessage(buildPhotoMessage(user, photoMediaId, { caption: 'With Sam' }));

    expect(await server.listItems(user)).toMatchObject([{ note: 'Lunch\n\nWith Sam' }]);
  });

  it('are refused if the combined note would exceed its limit', async () => {
    await server.deliverText(user, `${server.url}/dal ${'first '.repeat(10_000)}`);

    await server.deliverText(user, `${server.url}/dal ${'second '.repeat(8000)}`);

    expect(server.listSentTexts(user)).toEqual(['Not saved: a note can have up to 100,000 characters.']);
  });

  it("get the date of the first save, in the user's time zone", async () => {
    const sydneyUser = await createLinkedUser(server, { timezone: 'Australia/Sydney' });
    await server.saveLink(sydneyUser, `${server.url}/dal`, { createdAt: '2025-06-01T20:00:00Z' });

    await server.deliverText(sydneyUser, `${server.url}/dal?utm_source=chat`);

    expect(server.listSentTexts(sydneyUser)).toEqual(['You first saved this on 2 June 2025.']);
  });

  it('take the tags of a reply to the duplicate notice', async () => {
    await server.saveLink(user, `${server.url}/dal`);
    await server.deliverText(user, `${server.url}/dal`);
    const dateMessage = server.listSentMessages(user).find(({ content }) => content.kind === 'text');

    await server.deliverText(user, '#dinner', { quotedMessageId: dateMessage?.id });

    expect(await server.listItems(user)).toMatchObject([{ type: 'link', tags: [{ name: 'dinner' }] }]);
  });

  it('are not reported within one message', async () => {
    await server.deliverText(user, `${server.url}/dal ${server.url}/dal?utm_source=chat`);

    expect(server.listSentMessages(user)).toMatchObject([{ content: { emoji: '✅' } }]);
  });
});

describe('the free plan', () => {
  it('refuses item 501 with a link to Upgrade', async () => {
    await server.fillLibrary(user, 500);

    await server.deliverText(user, 'Buy stamps');

    expect(server.listSentTexts(user)).toEqual([
      `Not saved: your free library is full (500 items). Upgrade to keep saving: ${server.url}/upgrade`,
    ]);
    expect((await server.getAccount(user)).itemCount).toBe(500);
  });

  it('reports a partial save when only some links of a message fit', async () => {
    await server.fillLibrary(user, 499);

    await server.deliverText(user, `${server.url}/a ${server.url}/b`);

    expect(server.listSentTexts(user)).toEqual([expect.stringContaining('Only some of these were saved')]);
  });

  it('warns once, at 450 items', async () => {
    await server.fillLibrary(user, 448);

    for (const body of ['Item 449', 'Item 450', 'Item 451']) {
      await server.deliverText(user, body);
    }

    expect(server.listSentTexts(user)).toEqual([expect.stringContaining('450 of your 500')]);
  });

  it('does not warn a free user who is above the limit', async () => {
    await server.saveLink(user, `${server.url}/dal`);
    await server.fillLibrary(user, 600);

    await server.deliverText(user, `${server.url}/dal`);

    expect(server.listSentTexts(user)).toEqual([expect.stringContaining('You first saved this')]);
  });
});

describe('a reply', () => {
  it('adds its text and tags to the quoted item', async () => {
    const { id } = await server.deliverMessage(buildPhotoMessage(user, photoMediaId, { caption: 'Lunch' }));

    await server.deliverText(user, 'With Sam #work', { quotedMessageId: id });

    expect(await server.listItems(user)).toMatchObject([{ note: 'Lunch\n\nWith Sam', tags: [{ name: 'work' }] }]);
  });

  it('does not return a tag that was removed while its webhook was delayed', async () => {
    const sentAt = new Date('2025-06-01T10:00:00Z');
    const { id } = await server.deliverText(user, 'Buy stamps', { sentAt });
    const [item] = await server.listItems(user);
    await server.editItem(user, item.id, { removedTags: ['work'] });

    await server.deliverText(user, '#work #home', { quotedMessageId: id, sentAt });

    expect(await server.listItems(user)).toMatchObject([{ tags: [{ name: 'home' }] }]);
  });

  it('applies to a quoted message whose webhook arrives second', async () => {
    const photoMessage = buildPhotoMessage(user, photoMediaId, {
      sentAt: addMilliseconds(server.clock.getNow(), -2 * SECOND_MS),
    });
    await server.deliverText(user, '#work', { quotedMessageId: photoMessage.id });

    await server.deliverMessage(photoMessage);
    await server.runDelayedJobs();

    expect(await server.listItems(user)).toMatchObject([{ type: 'photo', tags: [{ name: 'work' }] }]);
  });

  it('is saved on its own if the quoted message never arrives', async () => {
    await server.deliverText(user, 'And envelopes', { quotedMessageId: 'wamid.UNKNOWN' });

    server.clock.advanceTime(3 * SECOND_MS);
    await server.runDelayedJobs();

    expect(await server.listItems(user)).toMatchObject([{ note: 'And envelopes' }]);
  });

  it("is saved on its own if it quotes none of the user's items", async () => {
    const otherUser = await createLinkedUser(server);
    const { id } = await server.deliverText(otherUser, 'Buy stamps');

    await server.deliverText(user, 'And envelopes', { quotedMessageId: id });

    expect(await server.listItems(user)).toMatchObject([{ note: 'And envelopes' }]);
    expect(await server.listItems(otherUser)).toMatchObject([{ note: 'Buy stamps' }]);
  });

  it('is refused if the note would exceed its limit', async () => {
    const { id } = await server.deliverText(user, 'first '.repeat(10_000));

    await server.deliverText(user, 'second '.repeat(8000), { quotedMessageId: id });

    expect(server.listSentTexts(user)).toEqual(['Not saved: a note can have up to 100,000 characters.']);
  });
});
