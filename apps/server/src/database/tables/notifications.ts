import type { NoticeKind, PushDevice } from '@save-search/contract';
import type { Generated, Selectable } from 'kysely';
import type { MessengerIdentity, OutboundContent, OutboundFile } from '../../adapters/messenger/messengerGateway.ts';
import type { PushMessage } from '../../adapters/push/pushSender.ts';

/** `sent` means that WhatsApp accepted the message. A status webhook can still change it to `failed`. */
type DeliveryStatus = 'queued' | 'sent' | 'failed';

/** A file is stored as its key in the media store. */
export type StoredContent =
  Exclude<OutboundContent, OutboundFile> | (Omit<OutboundFile, 'content'> & { mediaKey: string });

interface OutboundMessageTable {
  id: string;
  /** The recipient is this user's identity at the time of sending, or else `unlinkedRecipient`. */
  ownerId: string | null;
  unlinkedRecipient: MessengerIdentity | null;
  content: StoredContent;
  /** Sent once if WhatsApp refuses `content`: a notice's template, or the link to a file. */
  fallbackContent: StoredContent | null;
  /** Set for a notice, and sent if the message fails. */
  pushMessage: PushMessage | null;
  quotedMessageId: string | null;
  itemId: string | null;
  reminderId: string | null;
  status: Generated<DeliveryStatus>;
  attempt: Generated<number>;
  expiresAt: Date;
}
export type OutboundMessageRow = Selectable<OutboundMessageTable>;

export interface NotificationsTables {
  /** The outcome of each notice. It shares the ID of its outbound message, and remains after that row expires. */
  notifications: { id: string; ownerId: string; kind: NoticeKind; status: Generated<DeliveryStatus>; createdAt: Date };
  outboundMessages: OutboundMessageTable;
  /** Token buckets, each stored as the time at which it is full again. */
  sendBuckets: { name: string; subjectHash: string; refilledAt: Date };
  pushDevices: { sessionId: string; ownerId: string; device: PushDevice; registeredAt: Date };
}
