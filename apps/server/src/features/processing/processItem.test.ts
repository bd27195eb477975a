import { existsSync } from 'node:fs';
import { jest } from '@jest/globals';
import { sql } from 'kysely';
import { downloadFile } from '../../../test/downloadFile.ts';
import { buildVoiceNote, createImage } from '../../../test/sampleFiles.ts';
import { startTestServer } from '../../../test/testServer.ts';
import { processItem } from './processItem.ts';

const server = await startTestServer();
const { ai, database, extractor, mediaStore } = server.services;
afterAll(server.stop);

const photo = await createImage(40, 30).png().toBuffer();
const voiceNote = buildVoiceNote(1);
const noText = { text: '', alternateTexts: [], wordBoxes: [] };

let user;
beforeEach(async () => {
  user = await server.createUser();
});
afterEach(async () => {
  jest.restoreAllMocks();
  await server.runDelayedJobs();
});

async function retryItem(itemId) {
  await server.callApi(user, 'POST', `/api/v1/items/${itemId}/retry`);
  await server.runJobs();
  return server.getItem(user, itemId);
}

describe('states', () => {
  it('makes a note ready, with its AI tags', async () => {
    jest.spyOn(ai, 'suggestTags').mockResolvedValue(['to-do']);
    const { id } = await server.saveNote(user, 'Buy stamps');

    await server.runJobs();

    expect(await server.getItem(user, id)).toMatchObject({ status: 'ready', tags: [{ name: 'to-do', source: 'ai' }] });
  });

  it.each([
    [3, { status: 'processing', processingError: null }],
    [4, { status: 'failed', processingError: 'processing_failed' }],
  ])('after %i failed attempts has %j', async (attemptCount, expected) => {
    jest.spyOn(ai, 'recognizeText').mockRejectedValue(new Error('OCR failed'));
    const { id } = await server.saveFile(user, photo, 'photo.png');

    await server.runDelayedJobs(attemptCount);

    expect(await server.getItem(user, id)).toMatchObject(expected);
  });

  it('makes no second attempt before the backoff ends', async () => {
    const recognizeText = jest.spyOn(ai, 'recognizeText').mockRejectedValue(new Error('OCR failed'));
    await server.saveFile(user, photo, 'photo.png');

    await server.runJobs();

    expect(recognizeText).toHaveBeenCalledTimes(1);
  });

  it('fails an item without running it again after its process crashed four times', async () => {
    const recognizeText = jest.spyOn(ai, 'recognizeText');
    const { id } = await server.saveFile(user, photo, 'photo.png');
    await sql`SELECT graphile_worker.reschedule_jobs(array_agg(id), attempts => 4) FROM graphile_worker.jobs`.execute(
      database,
    );

    await server.runJobs();

    expect(await server.getItem(user, id)).toMatchObject({ status: 'failed', processingError: 'processing_failed' });
    expect(recognizeText).not.toHaveBeenCalled();
  });

  it('keeps an item ready when a slower worker fails at the same job', async () => {
    const { id } = await server.saveFile(user, photo, 'photo.png');
    jest.spyOn(mediaStore, 'writeFile').mockImplementationOnce(async () => {
      await server.runJobs();
      jest.spyOn(ai, 'recognizeText').mockRejectedValue(new Error('OCR failed'));
    });

    await Promise.allSettled([processItem(server.services, { ownerId: user.id, itemId: id }, 1)]);

    expect(await server.getItem(user, id)).toMatchObject({ status: 'ready' });
  });

  it('fails an item whose tagging fails', async () => {
    jest.spyOn(ai, 'suggestTags').mockRejectedValue(new Error('Tagging failed'));
    const { id } = await server.saveNote(user, 'Buy stamps');

    await server.runDelayedJobs(4);

    expect(await server.getItem(user, id)).toMatchObject({ status: 'failed' });
  });

  it('keeps a title that the user chose while a step ran', async () => {
    const { id } = await server.saveFile(user, photo, 'photo.png');
    jest.spyOn(ai, 'recognizeText').mockImplementation(async () => {
      await server.editItem(user, id, { title: 'Wi-Fi at the cabin' });
      return { ...noText, text: 'Network Pinecone' };
    });

    await server.runJobs();

    expect(await server.getItem(user, id)).toMatchObject({ title: 'Wi-Fi at the cabin', ocrText: 'Network Pinecone' });
  });
});

describe('a voice note whose transcription failed', () => {
  let itemId;
  beforeEach(async () => {
    const transcribeAudio = jest.spyOn(ai, 'transcribeAudio').mockRejectedValue(new Error('Timeout'));
    jest.spyOn(ai, 'suggestTags').mockResolvedValue(['idea']);
    itemId = (await server.saveFile(user, voiceNote, 'note.ogg')).id;
    await server.runDelayedJobs(4);
    transcribeAudio.mockRestore();
  });

  it('is playable and tagged', async () => {
    expect(await server.getItem(user, itemId)).toMatchObject({
      processingError: 'transcription_failed',
      playbackUrl: expect.any(String),
      tags: [{ name: 'idea' }],
    });
  });

  it('runs only the missing step on Retry', async () => {
    const encodeAac = jest.spyOn(extractor, 'encodeAac');

    expect(await retryItem(itemId)).toMatchObject({ status: 'ready', transcript: 'Call the landlord on Monday' });
    expect(encodeAac).not.toHaveBeenCalled();
  });
});

describe('a media store that refuses writes', () => {
  let itemId;
  beforeEach(async () => {
    jest.spyOn(mediaStore, 'writeFile').mockRejectedValue(new Error('ENOSPC'));
    itemId = (await server.saveFile(user, photo, 'photo.png')).id;
  });

  it.each([
    [3, { status: 'received' }],
    [4, { status: 'failed', processingError: 'storage_failed' }],
  ])('leaves the item after %i attempts with %j', async (attemptCount, expected) => {
    await server.runDelayedJobs(attemptCount);

    expect(await server.getItem(user, itemId)).toMatchObject(expected);
  });

  it('stores the complete file on Retry after it recovers', async () => {
    await server.runDelayedJobs(4);
    jest.restoreAllMocks();

    const { mediaUrl } = await retryItem(itemId);

    expect(await downloadFile(mediaUrl)).toEqual(photo);
  });
});

describe('files', () => {
  it('deletes a pending file once the media store has it', async () => {
    const { id } = await server.saveFile(user, photo, 'photo.png');

    await server.runJobs();

    expect(await database.selectFrom('pendingFiles').select('itemId').where('itemId', '=', id).execute()).toEqual([]);
  });

  /** Deletes a row and its files just before the thumbnail is written. */
  function purgeDuringProcessing(table, id, directoryKey) {
    jest.spyOn(extractor, 'resizeImage').mockImplementation(async (jpeg) => {
      await database.deleteFrom(table).where('id', '=', id).execute();
      await mediaStore.deleteFiles(directoryKey);
      return { jpeg, aspectRatio: 1 };
    });
  }

  it('leaves no file of an item that is purged during processing', async () => {
    const { id } = await server.saveFile(user, photo, 'photo.png');
    purgeDuringProcessing('items', id, `${user.id}/${id}`);

    await server.runJobs();

    expect(existsSync(mediaStore.getPath(`${user.id}/${id}`))).toBe(false);
  });

  it('leaves no directory of an account that is purged during processing', async () => {
    await server.saveFile(user, photo, 'photo.png');
    purgeDuringProcessing('users', user.id, user.id);

    await server.runJobs();

    expect(existsSync(mediaStore.getPath(user.id))).toBe(false);
  });
});
