import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { buffer } from 'node:stream/consumers';
import { decodeAudio } from '../../src/adapters/extraction/audio.ts';
import { RECORDINGS } from './data/recordings.ts';
import type { DemoRecording } from './demoTypes.ts';
import { getCachedResult } from './resultCache.ts';

const UNKNOWN_AUDIO_TRANSCRIPT =
  'No transcription server is set. Set TRANSCRIPTION_URL to transcribe your own recordings.';

export function getRecordingPath({ fileName }: DemoRecording): string {
  return fileURLToPath(new URL(`data/recordings/${fileName}`, import.meta.url));
}

/** Returns the WAV of a recording that is shorter than one segment. */
export async function decodeRecording(path: string): Promise<Buffer> {
  return getCachedResult(['decodeAudio', await readFile(path)], () => buffer(decodeAudio(path)));
}

/** Stands in for Whisper. It recognizes a demo recording by its decoded samples. */
export async function transcribeDemoAudio(wav: Buffer): Promise<string> {
  for (const recording of Object.values(RECORDINGS)) {
    if (wav.equals(await decodeRecording(getRecordingPath(recording)))) {
      return recording.transcript;
    }
  }
  return UNKNOWN_AUDIO_TRANSCRIPT;
}
