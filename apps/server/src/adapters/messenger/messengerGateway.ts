/** At least one of the two keys is set. */
export interface MessengerIdentity {
  /** WhatsApp's business-scoped user ID. */
  userId: string | null;
  /** Digits only, exactly as received. */
  phone: string | null;
}

interface SharedLocation {
  lat: number;
  lng: number;
  placeName?: string;
  placeAddress?: string;
}

export type InboundContent =
  | { kind: 'text'; text: string }
  | { kind: 'media'; mediaId: string; mimeType: string; fileName?: string; caption: string }
  /** A file that WhatsApp itself refused for its size. */
  | { kind: 'oversized_media' }
  | { kind: 'location'; location: SharedLocation }
  /** One text for each contact card: the name, then one detail a line. */
  | { kind: 'contacts'; contactTexts: string[] }
  /** A tap on a list row or a button. */
  | { kind: 'selection'; selectionId: string }
  /** The message's `sender` is the previous identity. */
  | { kind: 'identity_change'; newIdentity: MessengerIdentity }
  /** WhatsApp can add an unsupported message of no specific type to an album. */
  | { kind: 'unsupported'; mayBelongToAlbum: boolean }
  /** A sticker, a reaction, or a change to an earlier message. */
  | { kind: 'ignored' };

export interface InboundMessage {
  /** It can encode a phone number, so it is never logged. */
  id: string;
  sender: MessengerIdentity;
  /** Has a resolution of one second. */
  sentAt: Date;
  isForwarded: boolean;
  quotedMessageId: string | null;
  content: InboundContent;
}

export interface ListRow {
  selectionId: string;
  title: string;
  description: string;
}

export interface OutboundFile {
  kind: 'file';
  content: Buffer;
  mimeType: string;
  fileName: string;
  caption: string;
}

export interface OutboundTemplate {
  kind: 'template';
  name: string;
  languageCode: string;
  parameters: string[];
  /** For a template with a quick-reply button. */
  buttonSelectionId?: string;
}

/** The gateway shortens each text to WhatsApp's limit for its field. */
export type OutboundContent =
  | { kind: 'text'; text: string; hasLinkPreview?: boolean }
  | { kind: 'reaction'; messageId: string; emoji: string }
  | { kind: 'list'; text: string; buttonLabel: string; rows: ListRow[] }
  | { kind: 'location'; location: SharedLocation }
  | OutboundFile
  | OutboundTemplate;

export interface OutboundMessage {
  recipient: MessengerIdentity;
  content: OutboundContent;
  quotedMessageId: string | null;
  /** Returned in the `DeliveryFailure` of this message. */
  reference: string;
}

/** `configuration` needs the operator: a token, billing, an account restriction or a template. */
export type FailureKind = 'transient' | 'window_closed' | 'undeliverable' | 'invalid_request' | 'configuration';

export interface MessengerFailure {
  kind: FailureKind;
  /** The Cloud API's error code. It is null for a timeout, a network error or a response without a code. */
  code: number | null;
}

/** The failure of a message that `sendMessage` had accepted. */
export interface DeliveryFailure extends MessengerFailure {
  reference: string;
}

export interface WebhookEvents {
  messages: InboundMessage[];
  deliveryFailures: DeliveryFailure[];
}

export interface WebhookReceiver {
  isValidVerifyToken(verifyToken: string): boolean;
  /** Throws `InvalidSignatureError` unless `signature` signs exactly the bytes of `rawBody`. */
  parseWebhookEvents(rawBody: Buffer, signature: string): WebhookEvents;
}

export interface MessengerGateway extends WebhookReceiver {
  /** Throws `MediaTooLargeError` for a file of more than `maxBytes`. */
  fetchMedia(mediaId: string, maxBytes: number): Promise<Buffer>;
  /** Returns the ID of the accepted message, whose delivery can still fail. A refusal throws `MessengerError`. */
  sendMessage(message: OutboundMessage): Promise<string>;
}
