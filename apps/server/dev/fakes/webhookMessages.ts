import { randomUUID } from 'node:crypto';

/** An element of `messages` in a Cloud API webhook. Without a `timestamp`, it gets the time of its delivery. */
export interface WebhookMessage {
  id: string;
  type: string;
  [property: string]: unknown;
}

export interface MessageFields {
  /** The sender's phone number, digits only. */
  from?: string | null;
  /** The sender's business-scoped user ID. */
  fromUserId?: string | null;
  sentAt?: Date;
  isForwarded?: boolean;
  quotedMessageId?: string;
}

export interface MediaFields extends MessageFields {
  type: 'image' | 'audio' | 'video' | 'document';
  mediaId: string;
  mimeType: string;
  fileName?: string;
  caption?: string;
}

interface LocationFields extends MessageFields {
  latitude: number;
  longitude: number;
  name?: string;
  address?: string;
}

export function formatTimestamp(time: Date): string {
  return String(Math.floor(time.getTime() / 1000));
}

export function buildMessage(fields: MessageFields, type: string, content: unknown): WebhookMessage {
  const { from, fromUserId, sentAt, isForwarded, quotedMessageId } = fields;
  return {
    id: `wamid.${randomUUID()}`,
    from: from ?? undefined,
    from_user_id: fromUserId ?? undefined,
    timestamp: sentAt && formatTimestamp(sentAt),
    context: isForwarded || quotedMessageId ? { forwarded: isForwarded, id: quotedMessageId } : undefined,
    type,
    [type]: content,
  };
}

export function buildTextMessage(fields: MessageFields & { body: string }): WebhookMessage {
  return buildMessage(fields, 'text', { body: fields.body });
}

export function buildMediaMessage(fields: MediaFields): WebhookMessage {
  const { type, mediaId, mimeType, fileName, caption } = fields;
  return buildMessage(fields, type, { id: mediaId, mime_type: mimeType, filename: fileName, caption });
}

export function buildLocationMessage(fields: LocationFields): WebhookMessage {
  const { latitude, longitude, name, address } = fields;
  return buildMessage(fields, 'location', { latitude, longitude, name, address });
}

/** A tap on a row of a list. */
export function buildSelectionMessage(fields: MessageFields & { selectionId: string }): WebhookMessage {
  return buildMessage(fields, 'interactive', { type: 'list_reply', list_reply: { id: fields.selectionId } });
}
