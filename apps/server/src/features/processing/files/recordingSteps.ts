import { deriveTitle } from '@save-search/text';
import { getItemFileKey, getOriginalPath, writeThumbnail } from '../itemFiles.ts';
import { ProcessingError } from '../processingError.ts';
import type { Step, StepContext, StepResult } from '../step.ts';

async function createPlaybackCopy(context: StepContext): Promise<StepResult> {
  const { extractor, mediaStore } = context.services;
  const measurements = await extractor.measureAudio(getOriginalPath(context));
  const playbackKey = getItemFileKey(context.item, 'playback.m4a');
  await extractor.encodeAac(getOriginalPath(context), mediaStore.getPath(playbackKey));
  return { ...measurements, playbackKey };
}

async function createVideoThumbnail(context: StepContext): Promise<StepResult> {
  const { extractor } = context.services;
  const { hasVideo, durationSeconds } = await extractor.probeMedia(getOriginalPath(context));
  if (!hasVideo) {
    // The signature of an MP4 or WebM file does not tell a recording from a video.
    return { type: 'voice', mimeType: context.item.mimeType?.replace('video/', 'audio/') };
  }
  const frame = await extractor.captureFrame(getOriginalPath(context));
  return { durationSeconds, ...(await writeThumbnail(context, frame)) };
}

function throwTranscriptionError(cause: unknown): never {
  throw new ProcessingError('transcription_failed', { cause });
}

async function transcribeRecording(context: StepContext): Promise<StepResult> {
  const { extractor, ai } = context.services;
  const segmentTexts: string[] = [];
  for await (const wav of extractor.decodeAudio(getOriginalPath(context))) {
    segmentTexts.push(await ai.transcribeAudio(wav).catch(throwTranscriptionError));
  }
  const transcript = segmentTexts.filter(Boolean).join(' ');
  return { transcript, title: context.item.derivedTitle || deriveTitle(transcript) };
}

async function transcribeVideo(context: StepContext): Promise<StepResult> {
  const { hasAudio } = await context.services.extractor.probeMedia(getOriginalPath(context));
  return hasAudio ? transcribeRecording(context) : {};
}

export const VOICE_STEPS: Step[] = [
  { name: 'playback', runStep: createPlaybackCopy },
  { name: 'transcript', runStep: transcribeRecording },
];

export const VIDEO_STEPS: Step[] = [
  { name: 'thumbnail', runStep: createVideoThumbnail },
  { name: 'transcript', runStep: transcribeVideo },
];
