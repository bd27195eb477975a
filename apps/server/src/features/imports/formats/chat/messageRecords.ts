import { MAX_NOTE_LENGTH } from '@save-search/contract';
import { splitAnnotation, splitCapturedText } from '@save-search/text';
import type { ImportRecord } from '../importRecord.ts';
import { findAttachment, type Attachment, type FindFile } from './attachments.ts';
import type { ChatMessage } from './chatMessages.ts';
import { DELETION_NOTICES, EDIT_LABELS, LOCATION_LABELS } from './chatWords.ts';

interface MessageIdentity {
  createdAt: Date | undefined;
  messageKey: string;
}

/** Matches the end of "Buy stamps <This message was edited>". */
const EDIT_SUFFIX = new RegExp(`\\s<(${EDIT_LABELS.join('|')})\\.?>$`, 'i');
/** Captures the coordinates in "location: https://maps.google.com/?q=-6.2,106.8". */
const LOCATION = new RegExp(
  String.raw`^(?:${LOCATION_LABELS.join('|')})\s?: https://maps\.google\.com/\?q=(-?[\d.]+),(-?[\d.]+)$`,
  'i',
);
/** Matches "STK-20250305-WA0001.webp" and "STICKER-2025-03-14-09-00-01.webp". */
const STICKER_FILE_NAME = /^(STK|STICKER)-.*\.webp$/;

function toTextRecords(text: string, { createdAt, messageKey }: MessageIdentity): ImportRecord[] {
  const { urls, note, tagNames } = splitCapturedText(text);
  if (urls.length === 0) {
    return [{ kind: 'text', messageKey, note, tagNames, createdAt }];
  }
  return urls.map((url) => ({
    kind: 'link',
    url,
    title: '',
    highlights: [],
    directories: [],
    note,
    tagNames,
    createdAt,
  }));
}

/** The caption of a missing file is still the user's text, so it becomes a record of its own. */
function toAttachmentRecords({ fileName, file, caption }: Attachment, identity: MessageIdentity): ImportRecord[] {
  const { createdAt } = identity;
  if (STICKER_FILE_NAME.test(fileName)) {
    return [];
  }
  if (file) {
    return [{ kind: 'file', fileName, file, createdAt, ...splitAnnotation(caption) }];
  }
  const captionRecords = caption ? toTextRecords(caption, identity) : [];
  return [{ kind: 'invalid', reason: 'file_missing', title: fileName, createdAt }, ...captionRecords];
}

function findCoordinates(text: string): { lat: number; lng: number } | undefined {
  const [lat = NaN, lng = NaN] = LOCATION.exec(text)?.slice(1).map(Number) ?? [];
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? { lat, lng } : undefined;
}

/** A URL that the user pasted can start with the direction mark of generated text. */
function isSystemMessage({ text, generatedText }: ChatMessage): boolean {
  const isGenerated = text === generatedText && !text.includes('://');
  return isGenerated || DELETION_NOTICES.includes(text.toLowerCase().replace(/\.$/, ''));
}

/** Splits a message as the capture contact would: one record for each URL, or else one for the message. */
export function toMessageRecords(message: ChatMessage, identity: MessageIdentity, findFile: FindFile): ImportRecord[] {
  const { createdAt } = identity;
  const text = message.text.replace(EDIT_SUFFIX, '');
  if (text.length > MAX_NOTE_LENGTH) {
    return [{ kind: 'invalid', reason: 'note_too_long', title: text, createdAt }];
  }
  const attachment = findAttachment({ ...message, text }, findFile);
  if (attachment) {
    return toAttachmentRecords(attachment, identity);
  }
  const coordinates = findCoordinates(text);
  if (coordinates) {
    return [{ kind: 'location', ...coordinates, ...identity, note: '', tagNames: [] }];
  }
  if (text === '' || isSystemMessage(message)) {
    return [{ kind: 'invalid', reason: 'system_message', title: text, createdAt }];
  }
  return toTextRecords(text, identity);
}
