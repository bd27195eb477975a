import { z } from 'zod';
import type { InboundContent } from './messengerGateway.ts';

const MEDIA_TOO_LARGE_CODE = 131052;
const IGNORED_TYPES = ['sticker', 'reaction', 'edit', 'revoke', 'pin', 'keep_in_chat', 'poll_update', 'system'];
const ALBUM_COMPANION_TYPES = ['unsupported', 'unknown', 'media_placeholder'];

const optionalText = z.string().optional();

const textSchema = z
  .object({ body: z.string() })
  .transform(({ body }): InboundContent => ({ kind: 'text', text: body }));

const mediaSchema = z
  .object({
    id: z.string(),
    mime_type: z.string().default(''),
    filename: optionalText,
    caption: z.string().default(''),
  })
  .transform(({ id, mime_type, filename, caption }): InboundContent => {
    return { kind: 'media', mediaId: id, mimeType: mime_type, fileName: filename, caption };
  });

const locationSchema = z
  .object({ latitude: z.number(), longitude: z.number(), name: optionalText, address: optionalText })
  .transform(({ latitude, longitude, name, address }): InboundContent => {
    return { kind: 'location', location: { lat: latitude, lng: longitude, placeName: name, placeAddress: address } };
  });

const addressSchema = z
  .object({ street: optionalText, city: optionalText, state: optionalText, zip: optionalText, country: optionalText })
  .transform(({ street, city, state, zip, country }) => [street, city, state, zip, country].filter(Boolean).join(', '));

const contactSchema = z.object({
  name: z.object({ formatted_name: optionalText }).optional(),
  org: z.object({ title: optionalText, company: optionalText }).optional(),
  phones: z.array(z.object({ phone: optionalText })).default([]),
  emails: z.array(z.object({ email: optionalText })).default([]),
  urls: z.array(z.object({ url: optionalText })).default([]),
  addresses: z.array(addressSchema).default([]),
  birthday: optionalText,
});

function formatContact(contact: z.infer<typeof contactSchema>): string {
  const lines = [
    contact.name?.formatted_name,
    contact.org?.title,
    contact.org?.company,
    ...contact.phones.map(({ phone }) => phone),
    ...contact.emails.map(({ email }) => email),
    ...contact.urls.map(({ url }) => url),
    ...contact.addresses,
    contact.birthday,
  ];
  return lines.filter(Boolean).join('\n');
}

const contactsSchema = z
  .array(contactSchema)
  .min(1)
  .transform((contacts): InboundContent => ({ kind: 'contacts', contactTexts: contacts.map(formatContact) }));

const selectionIdSchema = z.string().transform((selectionId): InboundContent => ({ kind: 'selection', selectionId }));
const replySchema = z.object({ id: selectionIdSchema });
const interactiveSchema = z.union([
  z.object({ list_reply: replySchema }).transform(({ list_reply }) => list_reply.id),
  z.object({ button_reply: replySchema }).transform(({ button_reply }) => button_reply.id),
]);
const buttonSchema = z.object({ payload: selectionIdSchema }).transform(({ payload }) => payload);

const systemSchema = z
  .object({ user_id: optionalText, wa_id: optionalText })
  .refine(({ user_id, wa_id }) => user_id ?? wa_id)
  .transform(({ user_id = null, wa_id = null }): InboundContent => {
    return { kind: 'identity_change', newIdentity: { userId: user_id, phone: wa_id } };
  });

/** A message's content is in the property that its `type` names. */
const CONTENT_SCHEMAS = new Map<string, z.ZodType<InboundContent>>([
  ['text', textSchema],
  ['image', mediaSchema],
  ['audio', mediaSchema],
  ['video', mediaSchema],
  ['document', mediaSchema],
  ['location', locationSchema],
  ['contacts', contactsSchema],
  ['interactive', interactiveSchema],
  ['button', buttonSchema],
  ['system', systemSchema],
]);

export const typedMessageSchema = z.looseObject({
  type: z.string().default('unknown'),
  unsupported: z.object({ type: optionalText }).optional(),
  errors: z.array(z.object({ code: z.number() })).default([]),
});

/** An unknown type, or content of an unexpected shape, is `unsupported`, so that its sender gets a reply. */
export function parseMessageContent(message: z.infer<typeof typedMessageSchema>): InboundContent {
  if (message.errors.some((error) => error.code === MEDIA_TOO_LARGE_CODE)) {
    return { kind: 'oversized_media' };
  }
  const content = CONTENT_SCHEMAS.get(message.type)?.safeParse(message[message.type]).data;
  if (content) {
    return content;
  }
  const type = message.unsupported?.type ?? message.type;
  if (IGNORED_TYPES.includes(type)) {
    return { kind: 'ignored' };
  }
  return { kind: 'unsupported', mayBelongToAlbum: ALBUM_COMPANION_TYPES.includes(type) };
}
