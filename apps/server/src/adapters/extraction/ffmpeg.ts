import { execFile, spawnSync } from 'node:child_process';
import { promisify } from 'node:util';
import { MAX_IMAGE_PIXELS } from '@save-search/contract';
import { z } from 'zod';
import { UnreadableFileError, type MediaStreams } from './contentExtractor.ts';

const TIMEOUT_MS = 180_000;
const MAX_OUTPUT_BYTES = 32 * 1024 * 1024;

/** Self-contained formats only. A playlist format, such as hls or concat, would open other files. */
const CONTAINER_FORMATS = 'aac,aiff,amr,asf,avi,caf,flac,flv,matroska,mov,mp3,mpeg,mpegts,ogg,wav';

/** A program that was killed, or that did not start, has no numeric exit code. */
const exitErrorSchema = z.object({ code: z.number() });
/** ffmpeg handles SIGINT and SIGTERM, and then exits with this code. */
const INTERRUPTED_EXIT_CODE = 255;

const probeSchema = z.object({
  streams: z.array(z.object({ codec_type: z.string().optional() })),
  format: z.object({ duration: z.coerce.number().optional() }),
});

async function runProgram(
  program: 'ffmpeg' | 'ffprobe',
  path: string,
  inputOptions: string[],
  outputOptions: string[],
): Promise<Buffer> {
  const restrictions = ['-protocol_whitelist', 'file', '-format_whitelist', CONTAINER_FORMATS, '-threads', '1'];
  const { stdout } = await promisify(execFile)(
    program,
    ['-loglevel', 'fatal', ...restrictions, ...inputOptions, '-i', `file:${path}`, ...outputOptions],
    { encoding: 'buffer', timeout: TIMEOUT_MS, killSignal: 'SIGKILL', maxBuffer: MAX_OUTPUT_BYTES },
  );
  return stdout;
}

/** For a command that writes no file, so that only its input can make it exit with an error. */
export function throwInputError(error: unknown): never {
  const exitCode = exitErrorSchema.safeParse(error).data?.code;
  const isInputFault = exitCode !== undefined && exitCode !== INTERRUPTED_EXIT_CODE;
  throw isInputFault ? new UnreadableFileError('file_corrupt', { cause: error }) : error;
}

/** Returns the standard output. */
export function runFfmpeg(path: string, inputOptions: string[], outputOptions: string[]): Promise<Buffer> {
  return runProgram('ffmpeg', path, ['-nostdin', ...inputOptions], outputOptions);
}

export function isFfmpegInstalled(): boolean {
  return ['ffmpeg', 'ffprobe'].every((program) => spawnSync(program, ['-version']).status === 0);
}

export async function probeMedia(path: string): Promise<MediaStreams> {
  const options = ['-show_entries', 'stream=codec_type:format=duration', '-of', 'json'];
  const output = await runProgram('ffprobe', path, [], options).catch(throwInputError);
  const { streams, format } = probeSchema.parse(JSON.parse(output.toString()));
  return {
    hasAudio: streams.some((stream) => stream.codec_type === 'audio'),
    hasVideo: streams.some((stream) => stream.codec_type === 'video'),
    durationSeconds: format.duration ?? null,
  };
}

export function captureFrame(path: string): Promise<Buffer> {
  // The `thumbnail` filter selects the most typical of the first 50 frames, which skips a fade from black.
  const filters = 'scale=960:960:force_original_aspect_ratio=decrease,thumbnail=50';
  const outputOptions = ['-vf', filters, '-frames:v', '1', '-c:v', 'png', '-f', 'image2pipe', 'pipe:1'];
  return runFfmpeg(path, ['-max_pixels', String(MAX_IMAGE_PIXELS)], outputOptions).catch(throwInputError);
}
