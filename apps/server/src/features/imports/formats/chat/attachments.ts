import { parse } from 'node:path/posix';
import type { ImportFile } from '../importFile.ts';
import type { ChatMessage } from './chatMessages.ts';
import { ATTACHMENT_LABELS, OMITTED_MEDIA_WORDS } from './chatWords.ts';

export interface Attachment {
  /** Empty for omitted media whose name the export does not give. */
  fileName: string;
  /** Undefined if the export does not contain the file. */
  file?: ImportFile;
  caption: string;
}

/** Looks up a file beside the transcript. */
export type FindFile = (entryName: string) => ImportFile | undefined;

/** Matches the first line "IMG-20250305-WA0001.jpg (file attached)", and also "Node.js (learn this)". */
const ANDROID_ATTACHMENT = /^(.{1,255}) \(([^()\n]{1,40})\) *(?:\n|$)/;
/** Matches the first line "<Media omitted>", but not "<Gift ideas>". */
const ANDROID_OMITTED_MEDIA = new RegExp(
  String.raw`^<[^<>\n]{0,30}(?:${OMITTED_MEDIA_WORDS.join('|')})[^<>\n]{0,30}> *(?:\n|$)`,
  'i',
);
/** Captures the entry name and the file name in "<attached: 00000004-Train ticket.pdf>". */
const IOS_ATTACHMENT = /<[^<>\d]{1,30}(\d{8}-([^<>\n]{1,255}?))\s?>/;
/** Matches "image omitted" in any language. */
const IOS_OMITTED_MEDIA = /^[\p{L}\p{M} ]+$/u;
/** Matches the end of "Train ticket.pdf • 1 page", which iOS writes before a document's attachment. */
const PAGE_COUNT_SUFFIX = / • \p{Nd}+ [^\n•]{1,20}$/u;
/** Matches "Train ticket.pdf". */
const DOCUMENT_FILE_NAME = /^[^\n/]+\.(pdf|docx?|xlsx?|pptx?|txt|csv|zip)$/i;

function findAndroidAttachment(text: string, findFile: FindFile): Attachment | undefined {
  if (text === '' || ANDROID_OMITTED_MEDIA.test(text)) {
    return { fileName: '', caption: text.replace(ANDROID_OMITTED_MEDIA, '') };
  }
  const [firstLine = '', fileName = '', label = ''] = ANDROID_ATTACHMENT.exec(text) ?? [];
  const file = findFile(fileName);
  if (!file && !ATTACHMENT_LABELS.includes(label.toLowerCase())) {
    return undefined;
  }
  return { fileName, file, caption: text.slice(firstLine.length) };
}

function findIosAttachment(
  { text, hasMediaMark, generatedText }: ChatMessage,
  findFile: FindFile,
): Attachment | undefined {
  const [reference, entryName = '', fileName = ''] = IOS_ATTACHMENT.exec(text) ?? [];
  if (reference) {
    return { fileName, file: findFile(entryName), caption: text.replace(reference, '').trim() };
  }
  if (!hasMediaMark || !IOS_OMITTED_MEDIA.test(generatedText)) {
    return undefined;
  }
  const caption = text.replace(generatedText, '').trim();
  const documentName = caption.replace(PAGE_COUNT_SUFFIX, '');
  return { fileName: DOCUMENT_FILE_NAME.test(documentName) ? documentName : '', caption };
}

/** A document without a caption has its name in that position. */
function hasGeneratedCaption({ fileName, caption }: Attachment): boolean {
  return [fileName, parse(fileName).name].includes(caption.replace(PAGE_COUNT_SUFFIX, ''));
}

export function findAttachment(message: ChatMessage, findFile: FindFile): Attachment | undefined {
  const attachment =
    message.platform === 'ios' ? findIosAttachment(message, findFile) : findAndroidAttachment(message.text, findFile);
  return attachment && hasGeneratedCaption(attachment) ? { ...attachment, caption: '' } : attachment;
}
