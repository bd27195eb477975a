import { z } from 'zod';

const createTextSchema = (maxLength: number) => z.string().min(1).max(maxLength);
const mediaSchema = z.strictObject({ id: z.string(), caption: createTextSchema(1024).optional() });
const rowSchema = z.object({ id: createTextSchema(200), title: createTextSchema(24), description: z.string().max(72) });
const parameterSchema = z.object({
  type: z.literal('text'),
  text: createTextSchema(1024).refine((text) => !/[\n\t]| {5}/.test(text)),
});
const buttonSchema = z.object({
  type: z.literal('button'),
  sub_type: z.literal('quick_reply'),
  index: z.string(),
  parameters: z.tuple([z.object({ type: z.literal('payload'), payload: z.string() })]),
});

/** The documented shape and limits of `POST /{PHONE_NUMBER_ID}/messages`. */
export const sendRequestSchema = z
  .strictObject({
    messaging_product: z.literal('whatsapp'),
    recipient_type: z.literal('individual'),
    type: z.string(),
    to: z.string().regex(/^\+\d+$/),
    recipient: z.string().regex(/^[A-Z]{2}\.\w+$/),
    context: z.object({ message_id: z.string() }),
    biz_opaque_callback_data: createTextSchema(512),
    text: z.object({ body: createTextSchema(4096), preview_url: z.boolean() }),
    reaction: z.object({ message_id: z.string(), emoji: z.string() }),
    image: mediaSchema,
    video: mediaSchema,
    audio: mediaSchema.omit({ caption: true }),
    document: mediaSchema.extend({ filename: z.string() }),
    location: z.looseObject({ latitude: z.number(), longitude: z.number() }),
    interactive: z.object({
      type: z.literal('list'),
      body: z.object({ text: createTextSchema(4096) }),
      action: z.object({
        button: createTextSchema(20),
        sections: z.tuple([z.object({ rows: z.array(rowSchema).min(1).max(10) })]),
      }),
    }),
    template: z.object({
      name: z.string().regex(/^[a-z0-9_]+$/),
      language: z.object({ code: z.string().refine((code) => code !== 'pt') }),
      components: z.array(
        z.union([z.object({ type: z.literal('body'), parameters: z.array(parameterSchema) }), buttonSchema]),
      ),
    }),
  })
  .partial()
  .required({ messaging_product: true, type: true })
  .refine((request) => request.type in request && (request.to ?? request.recipient));
