import { setTimeout } from 'node:timers/promises';
import { z } from 'zod';
import { LoggableError } from '../../loggableError.ts';
import type { AiService } from './aiService.ts';

const WAV_BYTES_PER_SECOND = 32_000;

const DEFAULT_TIMEOUTS = {
  baseTimeoutMs: 30_000,
  timeoutMsPerAudioSecond: 3000,
  healthCheckIntervalMs: 10_000,
  healthCheckTimeoutMs: 20_000,
};
type Timeouts = typeof DEFAULT_TIMEOUTS;

/** Whisper's marker for audio without speech, such as "[BLANK_AUDIO]". */
const NON_SPEECH_MARKER = /\[[A-Z_ ]+\]/g;

/** whisper-server reports an error with status 200. */
const responseSchema = z.union([z.object({ error: z.string() }), z.object({ text: z.string() })]);

interface RequestOptions extends Timeouts {
  serverUrl: string;
  signal: AbortSignal;
}

async function requestTranscript(wav: Buffer, options: RequestOptions): Promise<string> {
  const { serverUrl, signal, baseTimeoutMs, timeoutMsPerAudioSecond } = options;
  const audioSeconds = Math.ceil(wav.length / WAV_BYTES_PER_SECOND);
  const form = new FormData();
  form.set('file', new Blob([new Uint8Array(wav)], { type: 'audio/wav' }), 'audio.wav');
  form.set('response_format', 'json');
  form.set('language', 'auto');

  // Node's `fetch` waits at most 5 minutes for a response, which a long segment can exceed on a CPU.
  const { got } = await import('got');
  const response = await got.post('inference', {
    prefixUrl: serverUrl,
    body: form,
    signal,
    timeout: { request: baseTimeoutMs + audioSeconds * timeoutMsPerAudioSecond },
    throwHttpErrors: false,
  });
  if (!response.ok) {
    throw new LoggableError(`whisper-server returned status ${response.statusCode}`);
  }
  const result = responseSchema.parse(JSON.parse(response.body));
  if ('error' in result) {
    throw new LoggableError(`whisper-server returned the error "${result.error}"`);
  }
  return result.text.replace(NON_SPEECH_MARKER, '').replace(/\s+/g, ' ').trim();
}

/** Rejects when `/health` gets no response, or when `signal` aborts. A busy server responds, and a hung one does not. */
async function monitorHealth(options: RequestOptions): Promise<never> {
  const { serverUrl, signal, healthCheckIntervalMs, healthCheckTimeoutMs } = options;
  const { got } = await import('got');
  while (true) {
    await setTimeout(healthCheckIntervalMs, undefined, { signal });
    await got('health', {
      prefixUrl: serverUrl,
      timeout: { request: healthCheckTimeoutMs },
      retry: { limit: 0 },
      throwHttpErrors: false,
    });
  }
}

/** `serverUrl` is the base URL of whisper.cpp's `whisper-server`. */
export function createWhisperTranscriber(
  serverUrl: string,
  timeouts: Partial<Timeouts> = {},
): AiService['transcribeAudio'] {
  return async (wav) => {
    const controller = new AbortController();
    const options = { ...DEFAULT_TIMEOUTS, ...timeouts, serverUrl, signal: controller.signal };
    try {
      return await Promise.race([requestTranscript(wav, options), monitorHealth(options)]);
    } finally {
      controller.abort();
    }
  };
}
