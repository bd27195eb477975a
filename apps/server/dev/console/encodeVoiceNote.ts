import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { runFfmpeg } from '../../src/adapters/extraction/ffmpeg.ts';

/** Converts a browser's recording to Ogg Opus, the format of WhatsApp's voice notes. */
export async function encodeVoiceNote(recording: Buffer): Promise<Buffer> {
  const directory = await mkdtemp(join(tmpdir(), 'save-search-recording-'));
  const recordingPath = join(directory, 'recording');
  try {
    await writeFile(recordingPath, recording);
    return await runFfmpeg(recordingPath, [], ['-ac', '1', '-c:a', 'libopus', '-f', 'ogg', 'pipe:1']);
  } finally {
    await rm(directory, { recursive: true });
  }
}
