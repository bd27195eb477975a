import { truncateText } from '@save-search/text';

/** About 1,000 pages. An item's text is sent whole to the phone. */
const MAX_STORED_TEXT_LENGTH = 2_000_000;

export function limitExtractedText(text: string): string {
  return truncateText(text.trim(), MAX_STORED_TEXT_LENGTH);
}
