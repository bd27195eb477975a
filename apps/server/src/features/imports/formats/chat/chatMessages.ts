import { assertTokenLength, readLines, type ImportFile } from '../importFile.ts';
import { parseHeader, removeDirectionMarks, type MessageHeader } from './messageHeader.ts';

export interface ChatMessage extends MessageHeader {
  /** Without the header, the author and direction marks. */
  text: string;
  /** iOS writes U+200E before the header of a media message. */
  hasMediaMark: boolean;
  /** The end of `text` that iOS has generated and marked with U+200E, such as "image omitted". */
  generatedText: string;
}

interface LineGroup {
  header: MessageHeader;
  /** The lines as the file has them, with the header. */
  rawText: string;
}

/** Matches "Alex: ". A system message has no author, and the colon of its "https://" ends none. */
const AUTHOR = /^[^:\n]+:(?!\/\/) ?/;
/** A user can add a heading above the first message. */
const MAX_TITLE_LINE_COUNT = 2;
const LEFT_TO_RIGHT_MARK = '\u200E';
/** Matches the last line's text from its last U+200E. */
const MARKED_SUFFIX = /\u200E[^\u200E\n]*$/;

export function isChatTranscript(head: string): boolean {
  const firstLines = removeDirectionMarks(head).split(/[\r\n]+/, MAX_TITLE_LINE_COUNT + 1);
  return firstLines.some((line) => parseHeader(line) !== undefined);
}

/** Yields each header with the lines up to the next one. */
async function* groupLines(transcript: ImportFile): AsyncGenerator<LineGroup> {
  let group: LineGroup | undefined;
  for await (const line of readLines(transcript)) {
    const header = parseHeader(removeDirectionMarks(line));
    // A header of the other platform belongs to messages that were pasted into this one.
    if (header && (!group || group.header.platform === header.platform)) {
      if (group) {
        yield group;
      }
      group = { header, rawText: line };
    } else if (group) {
      group.rawText += `\n${line}`;
      assertTokenLength(group.rawText.length);
    }
  }
  if (group) {
    yield group;
  }
}

/** Yields the messages that have an author. */
export async function* readMessages(transcript: ImportFile): AsyncGenerator<ChatMessage> {
  for await (const { header, rawText } of groupLines(transcript)) {
    const body = removeDirectionMarks(rawText).slice(header.length);
    if (AUTHOR.test(body)) {
      const markedSuffix = header.platform === 'ios' ? MARKED_SUFFIX.exec(rawText.trimEnd())?.[0] : undefined;
      yield {
        ...header,
        text: body.replace(AUTHOR, '').trim(),
        hasMediaMark: rawText.startsWith(LEFT_TO_RIGHT_MARK),
        generatedText: removeDirectionMarks(markedSuffix ?? ''),
      };
    }
  }
}
