import type { IncomingMessage } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { startLoopbackServer } from './loopbackServer.ts';

export type WhisperStub = Awaited<ReturnType<typeof startWhisperStub>>;

/** `error` is whisper-server's own error, which has status 200. `unavailable` is status 503. */
type Behavior = 'transcribe' | 'error' | 'unavailable' | 'reset' | 'hang';

const HEADER_BYTES = 44;
const BYTES_PER_SECOND = 32_000;

/** Accepts 16 kHz mono 16-bit PCM with correct chunk sizes and at least one sample. */
function isValidWav(wav: Buffer): boolean {
  return (
    wav.length > HEADER_BYTES &&
    wav.toString('ascii', 0, 4) === 'RIFF' &&
    wav.readUInt32LE(4) === wav.length - 8 &&
    wav.toString('ascii', 8, 16) === 'WAVEfmt ' &&
    wav.readUInt16LE(20) === 1 &&
    wav.readUInt16LE(22) === 1 &&
    wav.readUInt32LE(24) === 16_000 &&
    wav.readUInt16LE(34) === 16 &&
    wav.toString('ascii', 36, 40) === 'data' &&
    wav.readUInt32LE(40) === wav.length - HEADER_BYTES
  );
}

async function readForm(request: IncomingMessage) {
  const headers = { 'content-type': request.headers['content-type'] ?? '' };
  const form = await new Response(new Uint8Array(await buffer(request)), { headers }).formData();
  const file = form.get('file');
  return {
    wav: file && typeof file !== 'string' ? Buffer.from(await file.arrayBuffer()) : Buffer.alloc(0),
    language: form.get('language'),
    responseFormat: form.get('response_format'),
  };
}

/** Follows whisper-server's HTTP interface, and answers each valid WAV with `state.transcript`. */
export async function startWhisperStub(transcript = 'Call the landlord on Monday') {
  const state: { transcript: string; behavior: Behavior } = { transcript, behavior: 'transcribe' };
  const requests: { durationSeconds: number; language: unknown; responseFormat: unknown }[] = [];

  async function transcribeRequest(request: IncomingMessage) {
    const { wav, ...fields } = await readForm(request);
    if (state.behavior === 'error' || !isValidWav(wav)) {
      return { error: 'failed to read audio data' };
    }
    requests.push({ durationSeconds: (wav.length - HEADER_BYTES) / BYTES_PER_SECOND, ...fields });
    return { text: ` ${state.transcript}\n` };
  }

  const server = await startLoopbackServer((request, response) => {
    const sendJson = (body: object) => response.setHeader('content-type', 'application/json').end(JSON.stringify(body));
    if (request.url === '/health') {
      sendJson({ status: 'ok' });
    } else if (request.method !== 'POST' || request.url !== '/inference') {
      response.writeHead(404).end();
    } else if (state.behavior === 'unavailable') {
      response.writeHead(503).end();
    } else if (state.behavior === 'reset') {
      response.destroy();
    } else if (state.behavior !== 'hang') {
      transcribeRequest(request).then(sendJson, () => response.writeHead(400).end());
    }
  });
  return { ...server, state, requests };
}
