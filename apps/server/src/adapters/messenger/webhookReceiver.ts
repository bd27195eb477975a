import { createHmac } from 'node:crypto';
import { z } from 'zod';
import { SECOND_MS } from '../../clock.ts';
import { isValidSignature } from '../../signatures.ts';
import { toStorableJson } from '../../storableText.ts';
import { classifyErrorCode, InvalidSignatureError } from './messengerErrors.ts';
import type { DeliveryFailure, InboundMessage, WebhookEvents, WebhookReceiver } from './messengerGateway.ts';
import { parseMessageContent, typedMessageSchema } from './parseMessageContent.ts';

export interface WebhookOptions {
  phoneNumberId: string;
  appSecret: string;
  verifyToken: string;
}

/** Keeps the elements that match `schema`. Refusing a body for one unknown element would block the rest of it. */
function createFilterSchema<Element>(schema: z.ZodType<Element>): z.ZodType<Element[]> {
  return z
    .array(z.unknown())
    .default([])
    .transform((elements) => elements.flatMap((element) => schema.safeParse(element).data ?? []));
}

const messageSchema = typedMessageSchema
  .extend({
    id: z.string(),
    timestamp: z.coerce.number().pipe(z.uint32()),
    from: z.string().optional(),
    from_user_id: z.string().optional(),
    system: z.looseObject({ previous_user_id: z.string().optional() }).optional(),
    context: z
      .object({ id: z.string(), forwarded: z.boolean(), frequently_forwarded: z.boolean() })
      .partial()
      .nullish(),
  })
  .transform((message): InboundMessage => {
    const userId = message.system?.previous_user_id ?? message.from_user_id;
    return {
      id: message.id,
      sender: { userId: userId || null, phone: message.from || null },
      sentAt: new Date(message.timestamp * SECOND_MS),
      isForwarded: Boolean(message.context?.forwarded || message.context?.frequently_forwarded),
      quotedMessageId: message.context?.id ?? null,
      content: parseMessageContent(message),
    };
  })
  .refine(({ sender }) => sender.userId ?? sender.phone);

const failedStatusSchema = z
  .object({
    status: z.literal('failed'),
    biz_opaque_callback_data: z.string(),
    errors: z.array(z.object({ code: z.number() })).default([]),
  })
  .transform((status): DeliveryFailure => {
    const code = status.errors[0]?.code ?? null;
    return { reference: status.biz_opaque_callback_data, kind: classifyErrorCode(code), code };
  });

const changeSchema = z.object({
  field: z.literal('messages'),
  value: z.object({
    metadata: z.object({ phone_number_id: z.string() }),
    messages: createFilterSchema(messageSchema),
    statuses: createFilterSchema(failedStatusSchema),
  }),
});

const bodySchema = z.object({ entry: createFilterSchema(z.object({ changes: createFilterSchema(changeSchema) })) });

function parseBody(rawBody: Buffer, phoneNumberId: string): WebhookEvents {
  const body = bodySchema.parse(toStorableJson(JSON.parse(rawBody.toString())));
  const values = body.entry
    .flatMap((entry) => entry.changes.map((change) => change.value))
    .filter((value) => value.metadata.phone_number_id === phoneNumberId);
  return {
    messages: values.flatMap((value) => value.messages),
    deliveryFailures: values.flatMap((value) => value.statuses),
  };
}

export function createWebhookReceiver({ phoneNumberId, appSecret, verifyToken }: WebhookOptions): WebhookReceiver {
  return {
    isValidVerifyToken: (candidate) => isValidSignature(candidate, verifyToken),
    parseWebhookEvents(rawBody, signature) {
      if (!isValidSignature(signature, `sha256=${createHmac('sha256', appSecret).update(rawBody).digest('hex')}`)) {
        throw new InvalidSignatureError();
      }
      return parseBody(rawBody, phoneNumberId);
    },
  };
}
