import type { Generated, Selectable } from 'kysely';
import type { InboundContent } from '../../adapters/messenger/messengerGateway.ts';

interface InboundMessageTable {
  /** WhatsApp's ID, which is personal data. Jobs and logs use `sequenceNumber`. */
  id: string;
  sequenceNumber: Generated<string>;
  /** Null for an unlinked sender. */
  ownerId: string | null;
  /** A `blocked` message waits for its sender's earlier messages. */
  status: 'pending' | 'blocked' | 'done';
  kind: InboundContent['kind'];
  /** Null for an unlinked sender, and once the message is done. */
  content: InboundContent | null;
  isForwarded: boolean;
  quotedMessageId: string | null;
  isReadOnly: Generated<boolean>;
  sentAt: Date;
  receivedAt: Date;
}
export type InboundMessageRow = Selectable<InboundMessageTable>;

export interface MessengerTables {
  linkCodes: { ownerId: string; codeHash: string; isRedeemed: Generated<boolean>; expiresAt: Date };
  inboundMessages: InboundMessageTable;
  /** The items that an inbound or outbound message is about, for replies that quote it. */
  messageItems: { messageId: string; itemId: string; ownerId: string; isCreated: Generated<boolean> };
  /** The reminder that an inbound or outbound message is about, for replies that quote it. */
  messageReminders: { messageId: string; reminderId: string; ownerId: string };
  /** The users who were told that their free library is nearly full. */
  quotaWarnings: { ownerId: string };
}
