import { z } from 'zod';
import type { DemoUser } from '../demo/demoTypes.ts';

/** Matches "image/svg+xml". */
const MIME_TYPE = /^[\w.+-]+\/[\w.+-]+$/;

const userContentSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('text'), text: z.string().min(1) }),
  z.object({
    kind: z.literal('file'),
    fileId: z.string(),
    fileName: z.string(),
    mimeType: z.string().regex(MIME_TYPE),
    sizeBytes: z.int(),
    caption: z.string(),
  }),
  z.object({
    kind: z.literal('location'),
    lat: z.number().min(-90).max(90),
    lng: z.number().min(-180).max(180),
    placeName: z.string().optional(),
    placeAddress: z.string().optional(),
  }),
  z.object({ kind: z.literal('selection'), selectionId: z.string(), text: z.string() }),
]);
export type UserContent = z.infer<typeof userContentSchema>;
export type FileContent = Extract<UserContent, { kind: 'file' }>;
export type LocationContent = Extract<UserContent, { kind: 'location' }>;

export interface SelectionRow {
  selectionId: string;
  title: string;
  description: string;
}

interface ListContent {
  kind: 'list';
  text: string;
  rows: SelectionRow[];
}

export interface TemplateContent {
  kind: 'template';
  name: string;
  text: string;
  /** The quick-reply buttons. */
  rows: SelectionRow[];
}

export type ChatContent = UserContent | ListContent | TemplateContent;

export const userMessageSchema = z.object({
  /** The number of the user's side of the chat. */
  phone: z.string().regex(/^\d+$/),
  content: userContentSchema,
  isForwarded: z.boolean(),
  quotedMessageId: z.string().nullable(),
});
export type UserMessage = z.infer<typeof userMessageSchema>;

export interface ChatMessage extends Omit<UserMessage, 'content'> {
  id: string;
  author: 'user' | 'contact';
  content: ChatContent;
  /** Milliseconds since the epoch. */
  sentAt: number;
  reaction?: string;
}

export const sampleNameSchema = z.enum(['link', 'receipt', 'voice', 'document', 'place', 'note', 'search']);
export type SampleName = z.infer<typeof sampleNameSchema>;

export interface CapturedEmail {
  to: string;
  subject: string;
  html: string;
}

export interface CapturedPush {
  title: string;
  body: string;
  data: Record<string, string>;
}

export interface ConsoleState {
  apiUrl: string;
  /** The URL patterns that a phone opens in the app. A trailing `*` matches any text. */
  appLinks: string[];
  /** Milliseconds since the epoch. */
  previewBuiltAt: number;
  contactPhone: string;
  accounts: DemoUser[];
  /** The three lists are oldest first. */
  messages: ChatMessage[];
  emails: CapturedEmail[];
  pushes: CapturedPush[];
}
