import { getMediaType } from '../../src/adapters/messenger/mediaTypes.ts';
import {
  buildLocationMessage,
  buildMediaMessage,
  buildSelectionMessage,
  buildTextMessage,
  type WebhookMessage,
} from '../fakes/webhookMessages.ts';
import type { UserMessage } from './consoleContract.ts';

export function toWebhookMessage({ phone, content, isForwarded, quotedMessageId }: UserMessage): WebhookMessage {
  const fields = { from: phone, isForwarded, quotedMessageId: quotedMessageId ?? undefined };
  switch (content.kind) {
    case 'text':
      return buildTextMessage({ ...fields, body: content.text });
    case 'file': {
      const { fileId, mimeType, caption } = content;
      const type = getMediaType(mimeType, content.sizeBytes);
      // WhatsApp delivers the name of a document only.
      const fileName = type === 'document' ? content.fileName : undefined;
      return buildMediaMessage({ ...fields, type, mediaId: fileId, mimeType, fileName, caption });
    }
    case 'location': {
      const { lat, lng, placeName, placeAddress } = content;
      return buildLocationMessage({ ...fields, latitude: lat, longitude: lng, name: placeName, address: placeAddress });
    }
    case 'selection':
      return buildSelectionMessage({ ...fields, selectionId: content.selectionId });
  }
}
