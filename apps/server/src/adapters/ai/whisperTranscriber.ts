import { z } from 'zod';
import { LoggableError } from '../../loggableError.ts';
import type { AiService } from './aiService.ts';

const WAV_BYTES_PER_SECOND = 32_000;
const BASE_TIMEOUT_MS = 30_000;
const TIMEOUT_MS_PER_AUDIO_SECOND = 3000;

/** Whisper's marker for audio without speech, such as "[BLANK_AUDIO]". */
const NON_SPEECH_MARKER = /\[[A-Z_ ]+\]/g;

/** whisper-server reports an error with status 200. */
const responseSchema = z.union([z.object({ error: z.string() }), z.object({ text: z.string() })]);

function getDefaultTimeoutMs(wav: Buffer): number {
  return BASE_TIMEOUT_MS + Math.ceil(wav.length / WAV_BYTES_PER_SECOND) * TIMEOUT_MS_PER_AUDIO_SECOND;
}

/** `serverUrl` is the base URL of whisper.cpp's `whisper-server`. */
export function createWhisperTranscriber(
  serverUrl: string,
  getTimeoutMs = getDefaultTimeoutMs,
): AiService['transcribeAudio'] {
  return async (wav) => {
    const form = new FormData();
    form.set('file', new Blob([new Uint8Array(wav)], { type: 'audio/wav' }), 'audio.wav');
    form.set('response_format', 'json');
    form.set('language', 'auto');

    const response = await fetch(`${serverUrl.replace(/\/$/, '')}/inference`, {
      method: 'POST',
      body: form,
      signal: AbortSignal.timeout(getTimeoutMs(wav)),
    });
    if (!response.ok) {
      throw new LoggableError(`whisper-server returned status ${response.status}`);
    }
    const result = responseSchema.parse(await response.json());
    if ('error' in result) {
      throw new LoggableError(`whisper-server returned the error "${result.error}"`);
    }
    return result.text.replace(NON_SPEECH_MARKER, '').replace(/\s+/g, ' ').trim();
  };
}
