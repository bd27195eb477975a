import { findUrls } from './findUrls.ts';
import { findTagNames, removeTrailingTags } from './hashtags.ts';

interface CaptureOptions {
  /** Forwarded text has another author, so its `#word` is not the user's tag. */
  isForwarded?: boolean;
}

export interface Annotation {
  note: string;
  tagNames: string[];
}

export interface CapturedText extends Annotation {
  /** Each one becomes a link item. Without any, `note` becomes a text item. */
  urls: string[];
}

/** Each link stores and indexes its own copy of the note, so a longer list is saved as one text item. */
const MAX_URL_COUNT = 100;
/** Matches the "- , -" that remains of a list of URLs. */
const ONLY_PUNCTUATION = /^[\s\p{P}~]*$/u;

/** Splits a caption, or a reply to a saved message. Its URLs stay in the note. */
export function splitAnnotation(text: string, { isForwarded = false }: CaptureOptions = {}): Annotation {
  if (isForwarded) {
    return { note: text.trim(), tagNames: [] };
  }
  return { note: removeTrailingTags(text.trim()), tagNames: findTagNames(text) };
}

/** Joins the texts on both sides of a removed URL without doubling the space or line break. */
function joinSegments(before: string, after: string): string {
  if (before.endsWith(' ')) {
    return before.slice(0, -1) + after;
  }
  return before.endsWith('\n') ? before + after.replace(/^\s/, '') : before + after;
}

/** Splits a typed or pasted text into its distinct URLs, its remaining text and its `#word` tags. */
export function splitCapturedText(text: string, options: CaptureOptions = {}): CapturedText {
  const matches = findUrls(text);
  const urls = [...new Set(matches.map((match) => match.url))];
  if (urls.length === 0 || urls.length > MAX_URL_COUNT) {
    return { urls: [], note: text.trim(), tagNames: splitAnnotation(text, options).tagNames };
  }

  const removedMatches = matches.filter((match) => !match.isWord);
  const startIndexes = [0, ...removedMatches.map((match) => match.endIndex)];
  const segments = startIndexes.map((startIndex, index) => text.slice(startIndex, removedMatches[index]?.startIndex));
  const { note, tagNames } = splitAnnotation(segments.reduce(joinSegments), options);
  return { urls, note: ONLY_PUNCTUATION.test(note) ? '' : note, tagNames };
}
