import { z } from 'zod';
import type { Endpoint } from './endpoint.ts';
import { itemTypeSchema } from './itemModel.ts';
import { emptyResponse, idParamsSchema, idSchema, timestampSchema } from './primitives.ts';

export const MAX_REMINDER_TEXT_LENGTH = 500;
export const MAX_LISTED_PAST_REMINDERS = 200;

const reminderSchema = z.object({
  id: idSchema,
  /** Both item fields are null if the reminder has no item or the item is deleted. */
  itemId: idSchema.nullable(),
  itemType: itemTypeSchema.nullable(),
  text: z.string(),
  dueAt: timestampSchema,
  /** `failed` means that WhatsApp did not deliver it, so it went to the user's devices by push. */
  status: z.enum(['scheduled', 'sent', 'failed', 'cancelled']),
});
export type Reminder = z.infer<typeof reminderSchema>;
export type ReminderStatus = Reminder['status'];

const reminderTextSchema = z.string().trim().min(1).max(MAX_REMINDER_TEXT_LENGTH);

const newReminderSchema = z.object({
  /** A client UUID, so a retry is idempotent. */
  id: idSchema,
  itemId: idSchema.optional(),
  /** Required without `itemId`. The default is the item's title. */
  text: reminderTextSchema.optional(),
  dueAt: timestampSchema,
});
export type NewReminder = z.infer<typeof newReminderSchema>;

const reminderEditSchema = newReminderSchema.pick({ text: true, dueAt: true });
export type ReminderEdit = z.infer<typeof reminderEditSchema>;

export const listRemindersEndpoint = {
  method: 'GET',
  url: '/api/v1/reminders',
  schema: {
    summary: `List the scheduled reminders, soonest first, then the latest ${MAX_LISTED_PAST_REMINDERS} others`,
    response: { 200: z.object({ reminders: z.array(reminderSchema) }) },
  },
} as const satisfies Endpoint;

export const createReminderEndpoint = {
  method: 'POST',
  url: '/api/v1/reminders',
  schema: { summary: 'Schedule a reminder (premium)', body: newReminderSchema, response: { 200: reminderSchema } },
} as const satisfies Endpoint;

export const editReminderEndpoint = {
  method: 'PATCH',
  url: '/api/v1/reminders/:id',
  schema: {
    summary: 'Edit a reminder (premium). A sent or cancelled one is scheduled again',
    params: idParamsSchema,
    body: reminderEditSchema,
    response: { 200: reminderSchema },
  },
} as const satisfies Endpoint;

export const cancelReminderEndpoint = {
  method: 'DELETE',
  url: '/api/v1/reminders/:id',
  schema: { summary: 'Cancel a scheduled reminder', params: idParamsSchema, response: emptyResponse },
} as const satisfies Endpoint;
