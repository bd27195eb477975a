import { shortenText, truncateText } from '@save-search/text';
import { getMediaType } from './mediaTypes.ts';
import type { ListRow, OutboundContent, OutboundFile, OutboundMessage, OutboundTemplate } from './messengerGateway.ts';

const MAX_BODY_LENGTH = 4096;
const MAX_CAPTION_LENGTH = 1024;
const MAX_BUTTON_LABEL_LENGTH = 20;
export const MAX_ROW_TITLE_LENGTH = 24;
const MAX_ROW_DESCRIPTION_LENGTH = 72;
/** Leaves room for a template's own text and a URL in a body of 1,024 characters. */
const MAX_PARAMETER_LENGTH = 600;

/** Unlike `ellipsizeText`, it cuts inside a word, because a row's title has room for only a few. */
function limitLength(text: string, maxLength: number): string {
  return text.length <= maxLength ? text : `${truncateText(text, maxLength - 1)}…`;
}

function buildRow({ selectionId, title, description }: ListRow): object {
  return {
    id: selectionId,
    title: limitLength(title, MAX_ROW_TITLE_LENGTH),
    description: shortenText(description, MAX_ROW_DESCRIPTION_LENGTH),
  };
}

function buildTemplate({ name, languageCode, parameters, buttonSelectionId: payload }: OutboundTemplate): object {
  // A parameter cannot contain a line break, a tab or a run of spaces.
  const textParameters = parameters.map((text) => ({ type: 'text', text: shortenText(text, MAX_PARAMETER_LENGTH) }));
  const body = { type: 'body', parameters: textParameters };
  const button = { type: 'button', sub_type: 'quick_reply', index: '0', parameters: [{ type: 'payload', payload }] };
  return { name, language: { code: languageCode }, components: payload ? [body, button] : [body] };
}

export function buildEnvelope({ recipient, quotedMessageId, reference }: OutboundMessage): object {
  return {
    messaging_product: 'whatsapp',
    recipient_type: 'individual',
    // Without the plus sign, the Cloud API can prepend the business's country code.
    ...(recipient.userId ? { recipient: recipient.userId } : { to: `+${recipient.phone}` }),
    context: quotedMessageId ? { message_id: quotedMessageId } : undefined,
    biz_opaque_callback_data: reference,
  };
}

export function buildFilePayload(file: OutboundFile, mediaId: string): object {
  const type = getMediaType(file.mimeType, file.content.length);
  const caption = type === 'audio' ? undefined : limitLength(file.caption, MAX_CAPTION_LENGTH) || undefined;
  return { type, [type]: { id: mediaId, caption, filename: type === 'document' ? file.fileName : undefined } };
}

export function buildContentPayload(content: Exclude<OutboundContent, OutboundFile>): object {
  switch (content.kind) {
    case 'text': {
      const body = limitLength(content.text, MAX_BODY_LENGTH);
      return { type: 'text', text: { body, preview_url: content.hasLinkPreview ?? false } };
    }
    case 'reaction':
      return { type: 'reaction', reaction: { message_id: content.messageId, emoji: content.emoji } };
    case 'list': {
      const body = { text: limitLength(content.text, MAX_BODY_LENGTH) };
      const button = limitLength(content.buttonLabel, MAX_BUTTON_LABEL_LENGTH);
      const action = { button, sections: [{ rows: content.rows.map(buildRow) }] };
      return { type: 'interactive', interactive: { type: 'list', body, action } };
    }
    case 'location': {
      const { lat, lng, placeName, placeAddress } = content.location;
      return { type: 'location', location: { latitude: lat, longitude: lng, name: placeName, address: placeAddress } };
    }
    case 'template':
      return { type: 'template', template: buildTemplate(content) };
  }
}
