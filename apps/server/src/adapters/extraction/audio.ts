import { UnreadableFileError, type ContentExtractor } from './contentExtractor.ts';
import { runFfmpeg, throwInputError } from './ffmpeg.ts';

/** A 25 MB file can hold days of compressed silence. */
const MAX_DURATION_SECONDS = 4 * 60 * 60;
const DURATION_LIMIT_OPTIONS = ['-t', String(MAX_DURATION_SECONDS)];

/** Bounds the memory for one WAV, about 10 MB, and the time of one transcription request. */
const SEGMENT_SECONDS = 300;
const WAV_SAMPLE_RATE = 16_000;
const WAV_HEADER_BYTES = 44;
const BYTES_PER_SAMPLE = 2;
/** A shorter remainder after a full segment holds no word. */
const MIN_SEGMENT_SECONDS = 0.1;

const ENVELOPE_SAMPLE_RATE = 100;
const WAVEFORM_BAR_COUNT = 48;
const MAX_AMPLITUDE = 100;

function buildWaveform(envelope: number[]): number[] {
  const levels = Array.from({ length: WAVEFORM_BAR_COUNT }, (_, barIndex) => {
    const samples = envelope.slice(
      Math.floor((barIndex * envelope.length) / WAVEFORM_BAR_COUNT),
      Math.ceil(((barIndex + 1) * envelope.length) / WAVEFORM_BAR_COUNT),
    );
    return samples.reduce((sum, sample) => sum + Math.abs(sample), 0) / samples.length;
  });
  const peakLevel = Math.max(...levels, 1);
  return levels.map((level) => Math.round((MAX_AMPLITUDE * level) / peakLevel));
}

/** Counts samples for the duration, because a recorder that streams its output states none. */
export async function measureAudio(path: string): ReturnType<ContentExtractor['measureAudio']> {
  const envelopeFilters = `aformat=sample_rates=8000:channel_layouts=mono,aeval=abs(val(0)),aresample=${ENVELOPE_SAMPLE_RATE}:filter_size=1`;
  const outputOptions = ['-vn', '-af', envelopeFilters, '-f', 's16le', 'pipe:1'];
  const output = await runFfmpeg(path, DURATION_LIMIT_OPTIONS, outputOptions).catch(throwInputError);
  const envelope = Array.from({ length: output.length / BYTES_PER_SAMPLE }, (_, index) =>
    output.readInt16LE(index * BYTES_PER_SAMPLE),
  );
  if (envelope.length === 0) {
    throw new UnreadableFileError('file_corrupt');
  }
  return { durationSeconds: envelope.length / ENVELOPE_SAMPLE_RATE, waveform: buildWaveform(envelope) };
}

/** ffmpeg cannot seek in a pipe, so it leaves the sizes of the RIFF and data chunks unset. */
function writeChunkSizes(wav: Buffer): void {
  wav.writeUInt32LE(wav.length - 8, 4);
  wav.writeUInt32LE(wav.length - WAV_HEADER_BYTES, WAV_HEADER_BYTES - 4);
}

export async function* decodeAudio(path: string): AsyncGenerator<Buffer> {
  const formatOptions = ['-vn', '-ac', '1', '-ar', String(WAV_SAMPLE_RATE), '-c:a', 'pcm_s16le'];
  // Without metadata, the header has a fixed size.
  const outputOptions = [...formatOptions, '-map_metadata', '-1', '-bitexact', '-f', 'wav', 'pipe:1'];

  for (let startSeconds = 0; startSeconds < MAX_DURATION_SECONDS; startSeconds += SEGMENT_SECONDS) {
    const inputOptions = ['-ss', String(startSeconds), '-t', String(SEGMENT_SECONDS)];
    const wav = await runFfmpeg(path, inputOptions, outputOptions).catch(throwInputError);
    const segmentSeconds = (wav.length - WAV_HEADER_BYTES) / BYTES_PER_SAMPLE / WAV_SAMPLE_RATE;
    if (segmentSeconds >= MIN_SEGMENT_SECONDS) {
      writeChunkSizes(wav);
      yield wav;
    }
    if (Math.round(segmentSeconds) < SEGMENT_SECONDS) {
      return;
    }
  }
}

/** iOS cannot play Ogg Opus, the format of WhatsApp's voice notes. */
export async function encodeAac(inputPath: string, outputPath: string): Promise<void> {
  const formatOptions = ['-vn', '-ac', '1', '-c:a', 'aac', '-aac_coder', 'fast', '-b:a', '64k'];
  const containerOptions = ['-map_metadata', '-1', '-movflags', '+faststart', '-f', 'mp4'];
  await runFfmpeg(inputPath, DURATION_LIMIT_OPTIONS, [
    ...formatOptions,
    ...containerOptions,
    '-y',
    `file:${outputPath}`,
  ]);
}
