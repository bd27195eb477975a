import type { Account, ItemSource } from '@save-search/contract';

export interface DemoUser {
  email: string;
  messengerPhone: string;
  plan: Account['plan'];
}

export interface DemoPage {
  url: string;
  title: string;
  /** The base name of a file in `data/illustrations/`. */
  illustration?: string;
}

export interface DemoRecording {
  fileName: string;
  transcript: string;
}

export interface DemoReceipt {
  merchant: string;
  address: string;
  currency: 'EUR' | 'GBP';
  tableColor: string;
  centsByProduct: Record<string, number>;
}

export interface DemoConversation {
  contactName: string;
  messages: { direction: 'sent' | 'received'; text: string }[];
}

export interface DemoDocument {
  title: string;
  subtitle: string;
  color: string;
  /** Each page maps its headings to their paragraphs. */
  pages: Record<string, string>[];
}

export type DemoContent =
  | { text: string }
  | { page: DemoPage }
  | { place: { lat: number; lng: number; placeName: string; placeAddress: string } }
  | { illustration: string }
  | { receipt: DemoReceipt }
  | { conversation: DemoConversation }
  | { recording: DemoRecording }
  | { document: DemoDocument };

/** `time` is `HH:MM` in the user's time zone. */
export type RelativeTime = { daysAgo: number; time: string } | { dayOfLastJune: number; time: string };

export interface DemoItem {
  content: DemoContent;
  savedAt: RelativeTime;
  tagNames: string[];
  /** A title that the user typed. Without one, processing derives it. */
  title?: string;
  note?: string;
  /** The default is `messenger`. */
  source?: ItemSource;
}
