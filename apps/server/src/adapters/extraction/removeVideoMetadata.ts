import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { runFfmpeg } from './ffmpeg.ts';

const MUXERS_BY_MIME_TYPE: Record<string, string> = {
  'video/3gpp': '3gp',
  'video/mp2t': 'mpegts',
  'video/mp4': 'mp4',
  'video/ogg': 'ogg',
  'video/quicktime': 'mov',
  'video/vnd.avi': 'avi',
  'video/webm': 'webm',
  'video/x-m4v': 'mp4',
};
/** Matroska holds the codecs of every other format. */
const DEFAULT_MUXER = 'matroska';

/** The other streams can hold a GPS track or a cover image with EXIF data. */
const STREAM_OPTIONS = ['-map', '0:V:0', '-map', '0:a:0?', '-c', 'copy'];
const METADATA_OPTIONS = ['-map_metadata', '-1', '-map_chapters', '-1'];

export async function removeVideoMetadata(path: string, mimeType: string): Promise<Buffer> {
  const muxer = MUXERS_BY_MIME_TYPE[mimeType] ?? DEFAULT_MUXER;
  // A muxer seeks in its output to write the index, so the output cannot be a pipe.
  const outputDirectory = await mkdtemp(join(tmpdir(), 'save-search-video-'));
  const outputPath = join(outputDirectory, 'video');
  try {
    const containerOptions = ['-movflags', '+faststart', '-f', muxer, `file:${outputPath}`];
    await runFfmpeg(path, ['-fflags', '+genpts'], [...STREAM_OPTIONS, ...METADATA_OPTIONS, ...containerOptions]);
    return await readFile(outputPath);
  } finally {
    await rm(outputDirectory, { recursive: true });
  }
}
