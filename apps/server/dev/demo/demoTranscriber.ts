import { fileURLToPath } from 'node:url';
import { buffer } from 'node:stream/consumers';
import { decodeAudio } from '../../src/adapters/extraction/audio.ts';
import { RECORDINGS } from './data/recordings.ts';
import type { DemoRecording } from './demoTypes.ts';

const UNKNOWN_AUDIO_TRANSCRIPT =
  'No transcription server is set. Set TRANSCRIPTION_URL to transcribe your own recordings.';

const wavsByFileName = new Map<string, Buffer>();

export function getRecordingPath({ fileName }: DemoRecording): string {
  return fileURLToPath(new URL(`data/recordings/${fileName}`, import.meta.url));
}

async function decodeRecording(recording: DemoRecording): Promise<Buffer> {
  const wav = wavsByFileName.get(recording.fileName) ?? (await buffer(decodeAudio(getRecordingPath(recording))));
  wavsByFileName.set(recording.fileName, wav);
  return wav;
}

/** Stands in for Whisper. It recognizes a demo recording by its decoded samples. */
export async function transcribeDemoAudio(wav: Buffer): Promise<string> {
  for (const recording of Object.values(RECORDINGS)) {
    if (wav.equals(await decodeRecording(recording))) {
      return recording.transcript;
    }
  }
  return UNKNOWN_AUDIO_TRANSCRIPT;
}
