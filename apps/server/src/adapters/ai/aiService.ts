import type { ItemType, Locale, ParsedQuery, WordBox } from '@save-search/contract';
import type { ParseContext, ParsedReminder } from '@save-search/text';

export interface RecognizedText {
  /** The best pass, for display. It is empty for an image without text. */
  text: string;
  /** The text of the other passes, for the search index and for receipt extraction. */
  alternateTexts: string[];
  wordBoxes: WordBox[];
}

export interface RecognitionOptions {
  locale: Locale;
  /** Called with the first pass if further passes follow, so that the image is searchable at once. */
  onFirstPass?: (firstPass: RecognizedText) => Promise<void>;
}

export interface Receipt {
  /** Whether the text reads as a receipt or invoice. The other fields are extracted either way. */
  isReceipt: boolean;
  /** `YYYY-MM-DD` */
  date: string | null;
  merchant: string | null;
  /** A positive decimal with two fraction digits, such as `18.40`. */
  amount: string | null;
  /** An ISO 4217 code. */
  currency: string;
  /** From 0 to 1. */
  confidence: number;
}

/** A vector of unit length. */
export type Embedding = Float32Array;

export interface TaggingRequest {
  type: ItemType;
  title: string;
  text: string;
  url: string | null;
  mimeType: string | null;
  aspectRatio: number | null;
  isReceipt: boolean;
  embedding: Embedding | null;
  locale: Locale;
  /** The user's tags, each with the embeddings of items that the user gave it to. */
  existingTags: { name: string; formerNameKeys?: string[]; examples: Embedding[] }[];
}

/** Each of `alternateTexts` is another reading of the whole of `text`. */
export type ReceiptSource = Pick<RecognizedText, 'text' | 'alternateTexts'>;

export interface AiService {
  recognizeText(image: Buffer, options: RecognitionOptions): Promise<RecognizedText>;
  extractReceipt(source: ReceiptSource, context: ParseContext): Receipt;
  /** Returns at most five tag names. */
  suggestTags(request: TaggingRequest): Promise<string[]>;
  /** `wav` is 16 kHz mono PCM. */
  transcribeAudio(wav: Buffer): Promise<string>;
  parseQuery(query: string, context: ParseContext): ParsedQuery;
  parseReminder(text: string, context: ParseContext): ParsedReminder;
  /** Returns null for text that the model cannot represent: empty or not English. */
  embedText(text: string): Promise<Embedding | null>;
  close(): Promise<void>;
}
