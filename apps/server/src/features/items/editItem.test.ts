import { randomUUID } from 'node:crypto';
import type { Item, ItemEdit } from '@save-search/contract';
import type { TestUser } from '../../../test/testClient.ts';
import { startTestServer } from '../../../test/testServer.ts';

const EARLIER = '2025-01-01T10:00:00Z';
const LATER = '2025-01-01T11:00:00Z';

const server = await startTestServer();
afterAll(server.stop);

let user: TestUser;
let item: Item;
beforeEach(async () => {
  user = await server.createUser();
  item = await server.saveNote(user, 'Buy stamps');
});

async function applyEdits(...edits: ItemEdit[]) {
  for (const edit of edits) {
    await server.editItem(user, item.id, edit);
  }
  return server.getItem(user, item.id);
}

describe('edits', () => {
  it('keeps the later edit of a field when the earlier one arrives last', async () => {
    const editedItem = await applyEdits({ title: 'Later', updatedAt: LATER }, { title: 'Earlier', updatedAt: EARLIER });

    expect(editedItem.title).toBe('Later');
  });

  it('applies an earlier edit of another field', async () => {
    const editedItem = await applyEdits({ title: 'Later', updatedAt: LATER }, { note: 'Earlier', updatedAt: EARLIER });

    expect(editedItem).toMatchObject({ title: 'Later', note: 'Earlier' });
  });

  it('keeps a later append when an earlier edit of the note arrives last', async () => {
    const editedItem = await applyEdits(
      { appendedNote: 'Paid by card', updatedAt: LATER },
      { note: 'Buy ink', updatedAt: EARLIER },
    );

    expect(editedItem.note).toBe('Buy ink\n\nPaid by card');
  });

  it('keeps a later append through several earlier edits of the note', async () => {
    const editedItem = await applyEdits(
      { appendedNote: 'Paid by card' },
      { note: 'Buy ink', updatedAt: EARLIER },
      { note: 'Buy black ink', updatedAt: LATER },
    );

    expect(editedItem.note).toBe('Buy black ink\n\nPaid by card');
  });

  it('keeps an earlier append that the base of a later edit lacks', async () => {
    const editedItem = await applyEdits(
      { appendedNote: 'Paid by card', updatedAt: EARLIER },
      { note: 'Buy ink', baseNote: 'Buy stamps', updatedAt: LATER },
    );

    expect(editedItem.note).toBe('Buy ink\n\nPaid by card');
  });

  it('keeps an unseen append whose text is part of another paragraph', async () => {
    const editedItem = await applyEdits({ appendedNote: 'stamps' }, { note: 'Buy ink', baseNote: 'Buy stamps' });

    expect(editedItem.note).toBe('Buy ink\n\nstamps');
  });

  it('keeps an append that only the first of two phones has seen', async () => {
    const editedItem = await applyEdits(
      { appendedNote: 'Paid' },
      { note: 'Buy ink\n\nPaid', baseNote: 'Buy stamps\n\nPaid' },
      { note: 'Buy paper', baseNote: 'Buy stamps' },
    );

    expect(editedItem.note).toBe('Buy paper\n\nPaid');
  });

  it('lets a later edit of the note remove an appended paragraph', async () => {
    const editedItem = await applyEdits(
      { appendedNote: 'Paid by card', updatedAt: EARLIER },
      { note: 'Buy ink', baseNote: 'Buy stamps\n\nPaid by card', updatedAt: LATER },
    );

    expect(editedItem.note).toBe('Buy ink');
  });

  it('applies an earlier edit after an append that added nothing', async () => {
    const editedItem = await applyEdits(
      { appendedNote: 'Buy stamps', updatedAt: LATER },
      { note: 'Buy ink', updatedAt: EARLIER },
    );

    expect(editedItem.note).toBe('Buy ink');
  });

  it('clamps an edit time in the future', async () => {
    const editedItem = await applyEdits({ title: 'Skewed', updatedAt: '2999-01-01T00:00:00Z' }, { title: 'Current' });

    expect(editedItem.title).toBe('Current');
  });

  it('ignores a replayed edit', async () => {
    const edit = { editId: randomUUID(), title: 'First' };

    expect((await applyEdits(edit, { title: 'Second' }, edit)).title).toBe('Second');
  });

  it('keeps a tag removed when an earlier addition arrives last', async () => {
    const editedItem = await applyEdits(
      { removedTags: ['home'], updatedAt: LATER },
      { addedTags: ['Home'], updatedAt: EARLIER },
    );

    expect(editedItem.tags).toEqual([]);
  });

  it('keeps a tag added when an earlier removal arrives last', async () => {
    const editedItem = await applyEdits(
      { addedTags: ['home'], updatedAt: LATER },
      { removedTags: ['home'], updatedAt: EARLIER },
    );

    expect(editedItem.tags).toEqual([{ name: 'home', source: 'user' }]);
  });

  it("derives a note's title again from its edited text", async () => {
    expect((await applyEdits({ note: 'Buy envelopes' })).title).toBe('Buy envelopes');
  });

  it("derives a cleared title from the note's current text", async () => {
    expect((await applyEdits({ title: 'Errand' }, { note: 'Buy milk' }, { title: '' })).title).toBe('Buy milk');
  });

  it('refuses an appended note that exceeds the length limit', async () => {
    await expect(applyEdits({ appendedNote: 'a'.repeat(100_000) })).rejects.toThrow('note_too_long');
  });

  it("refuses an edit of another user's item", async () => {
    await expect(server.editItem(await server.createUser(), item.id, { title: 'Mine' })).rejects.toThrow('not_found');
  });
});
