import { dirname, join } from 'node:path/posix';
import { hashContent } from '../../../items/deduplicationKey.ts';
import type { ImportFile } from '../importFile.ts';
import type { ImportRecord } from '../importRecord.ts';
import { findAttachment, type FindFile } from './attachments.ts';
import { getWallTime, inferDateOrder, type ChatSettings } from './chatDates.ts';
import { readMessages } from './chatMessages.ts';
import { toMessageRecords } from './messageRecords.ts';

interface Chat {
  transcript: ImportFile;
  findFile: FindFile;
}

/** A user can send the export of one chat to another. That transcript is a document, and is not parsed. */
async function excludeAttachedChats(chats: Chat[]): Promise<Chat[]> {
  if (chats.length === 1) {
    return chats;
  }
  const attachedFiles = new Set<ImportFile>();
  for (const { transcript, findFile } of chats) {
    for await (const message of readMessages(transcript)) {
      const file = findAttachment(message, findFile)?.file;
      if (file && file !== transcript) {
        attachedFiles.add(file);
      }
    }
  }
  return chats.filter((chat) => !attachedFiles.has(chat.transcript));
}

/** Reads the transcript twice, because any message can be the one that shows the date order. */
async function* readChat({ transcript, findFile }: Chat, settings: ChatSettings): AsyncGenerator<ImportRecord> {
  const dateOrder = await inferDateOrder(readMessages(transcript), settings);
  for await (const message of readMessages(transcript)) {
    const wallTime = getWallTime(message, dateOrder);
    const sentAt = wallTime.setZone(settings.timezone, { keepLocalTime: true });
    // Android omits seconds, so the key does too, and survives a change of phone.
    const messageKey = `message:${hashContent(`${wallTime.startOf('minute').toISO()} ${message.text}`)}`;
    const identity = { messageKey, createdAt: sentAt.isValid ? sentAt.toJSDate() : undefined };
    yield* toMessageRecords(message, identity, findFile);
  }
}

/** `files` are all files of the upload, with the attachments. */
export async function* readChats(
  transcripts: ImportFile[],
  files: ImportFile[],
  settings: ChatSettings,
): AsyncGenerator<ImportRecord> {
  const filesByPath = new Map(files.map((file) => [file.path, file]));
  const chats = transcripts.map((transcript): Chat => ({
    transcript,
    findFile: (entryName) => filesByPath.get(join(dirname(transcript.path), entryName.normalize())),
  }));
  for (const chat of await excludeAttachedChats(chats)) {
    yield* readChat(chat, settings);
  }
}
