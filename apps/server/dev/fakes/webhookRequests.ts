import { createHmac } from 'node:crypto';
import { request, type IncomingMessage } from 'node:http';
import { text } from 'node:stream/consumers';
import type { WebhookOptions } from '../../src/adapters/messenger/webhookReceiver.ts';
import { formatTimestamp, type WebhookMessage } from './webhookMessages.ts';

export const FAKE_WEBHOOK_OPTIONS: WebhookOptions = {
  phoneNumberId: '155500000000002',
  appSecret: 'fake-app-secret',
  verifyToken: 'fake-verify-token',
};

interface SignedWebhook {
  headers: { 'content-type': string; 'x-hub-signature-256': string };
  body: string;
}

const NON_ASCII_CODE_UNIT = /[\u0080-\uffff]/g;

function buildWebhookBody(events: object): object {
  const metadata = { phone_number_id: FAKE_WEBHOOK_OPTIONS.phoneNumberId };
  const change = { field: 'messages', value: { messaging_product: 'whatsapp', metadata, ...events } };
  return { object: 'whatsapp_business_account', entry: [{ id: '155500000000001', changes: [change] }] };
}

export function buildMessagesBody(messages: WebhookMessage[], now = new Date()): object {
  return buildWebhookBody({
    messages: messages.map((message) => ({ ...message, timestamp: message.timestamp ?? formatTimestamp(now) })),
  });
}

/** The status webhook that reports a late failure of an accepted message. */
export function buildFailureBody(message: { id: string; reference: string }, code: number): object {
  const status = { id: message.id, status: 'failed', biz_opaque_callback_data: message.reference, errors: [{ code }] };
  return buildWebhookBody({ statuses: [status] });
}

/** Escapes non-ASCII characters as Meta does, so a receiver that hashes a re-serialized body fails. */
export function signWebhookBody(webhookBody: object): SignedWebhook {
  const body = JSON.stringify(webhookBody).replace(
    NON_ASCII_CODE_UNIT,
    (codeUnit) => `\\u${codeUnit.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
  const digest = createHmac('sha256', FAKE_WEBHOOK_OPTIONS.appSecret).update(body).digest('hex');
  return { headers: { 'content-type': 'application/json', 'x-hub-signature-256': `sha256=${digest}` }, body };
}

/** Throws unless the server acknowledges the webhook. With `fetch`, a load test's client falls behind its schedule. */
export async function postWebhook(serverUrl: string, webhookBody: object): Promise<void> {
  const { headers, body } = signWebhookBody(webhookBody);
  const response = await new Promise<IncomingMessage>((resolve, reject) => {
    request(`${serverUrl}/webhooks/whatsapp`, { method: 'POST', headers }, resolve).on('error', reject).end(body);
  });
  const responseText = await text(response);
  if (response.statusCode !== 200) {
    throw new Error(`The webhook returned status ${response.statusCode}: ${responseText}`);
  }
}
