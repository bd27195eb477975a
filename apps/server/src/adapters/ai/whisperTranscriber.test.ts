import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buildVoiceNote } from '../../../test/sampleFiles.ts';
import { startWhisperStub } from '../../../test/whisperStub.ts';
import { decodeAudio } from '../extraction/audio.ts';
import { createWhisperTranscriber } from './whisperTranscriber.ts';

const directory = await mkdtemp(join(tmpdir(), 'save-search-audio-'));
await writeFile(join(directory, 'note.ogg'), buildVoiceNote(1));
const { value: wav } = await decodeAudio(join(directory, 'note.ogg')).next();
await rm(directory, { recursive: true });

let stub;
let transcribeAudio;
beforeEach(async () => {
  stub = await startWhisperStub('Buy stamps');
  transcribeAudio = createWhisperTranscriber(stub.url);
});
afterEach(() => stub.stop());

it('sends the WAV and asks for JSON and language detection', async () => {
  await transcribeAudio(wav);

  expect(stub.requests).toEqual([{ durationSeconds: expect.closeTo(1, 1), language: 'auto', responseFormat: 'json' }]);
});

it('accepts a server URL with a trailing slash', async () => {
  expect(await createWhisperTranscriber(`${stub.url}/`)(wav)).toBe('Buy stamps');
});

it('joins the lines of a transcript', async () => {
  stub.state.transcript = 'Buy stamps\n and envelopes';

  expect(await transcribeAudio(wav)).toBe('Buy stamps and envelopes');
});

it('returns an empty transcript for audio without speech', async () => {
  stub.state.transcript = '[BLANK_AUDIO]';

  expect(await transcribeAudio(wav)).toBe('');
});

it('throws the error that the server reports with status 200 for Ogg Opus', async () => {
  await expect(transcribeAudio(buildVoiceNote(1))).rejects.toThrow('failed to read audio data');
});

it('throws for an error status', async () => {
  stub.state.behavior = 'unavailable';

  await expect(transcribeAudio(wav)).rejects.toThrow('status 503');
});

it('throws when the server resets the connection', async () => {
  stub.state.behavior = 'reset';

  await expect(transcribeAudio(wav)).rejects.toMatchObject({ message: 'fetch failed' });
});

it('throws after the timeout when the server hangs', async () => {
  stub.state.behavior = 'hang';

  await expect(createWhisperTranscriber(stub.url, () => 50)(wav)).rejects.toMatchObject({ name: 'TimeoutError' });
});
