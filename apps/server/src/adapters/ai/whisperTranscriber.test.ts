import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { startLoopbackServer } from '../../../test/loopbackServer.ts';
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

  await expect(transcribeAudio(wav)).rejects.toMatchObject({ code: expect.stringMatching(/^(ECONNRESET|EPIPE)$/) });
});

it('throws after the timeout when the server never returns the transcript', async () => {
  stub.state.behavior = 'hang';
  const timeouts = { baseTimeoutMs: 50, timeoutMsPerAudioSecond: 0 };

  await expect(createWhisperTranscriber(stub.url, timeouts)(wav)).rejects.toMatchObject({ name: 'TimeoutError' });
});

describe('health checks', () => {
  let server;
  afterEach(() => server.stop());

  it('abort a request to an unresponsive server and close its connections', async () => {
    const disconnections = [];
    server = await startLoopbackServer((request, response) => {
      request.resume();
      disconnections.push(once(response, 'close'));
    });
    const timeouts = { baseTimeoutMs: 3_600_000, healthCheckIntervalMs: 10, healthCheckTimeoutMs: 200 };

    await expect(createWhisperTranscriber(server.url, timeouts)(wav)).rejects.toMatchObject({ name: 'TimeoutError' });
    await Promise.all(disconnections);
  });

  it.each([200, 404])('let a slow request finish while they get status %i', async (status) => {
    let inferenceResponse;
    let healthCheckCount = 0;
    server = await startLoopbackServer((request, response) => {
      if (request.url === '/inference') {
        inferenceResponse = response;
        return;
      }
      response.writeHead(status).end();
      healthCheckCount += inferenceResponse ? 1 : 0;
      if (healthCheckCount === 3) {
        inferenceResponse.end(JSON.stringify({ text: 'Buy stamps' }));
      }
    });

    expect(await createWhisperTranscriber(server.url, { healthCheckIntervalMs: 10 })(wav)).toBe('Buy stamps');
  });
});
