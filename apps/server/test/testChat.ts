import { randomInt } from 'node:crypto';
import type { FakeMessengerGateway } from '../dev/fakes/fakeMessengerGateway.ts';
import {
  buildMediaMessage,
  buildTextMessage,
  type MediaFields,
  type MessageFields,
  type WebhookMessage,
} from '../dev/fakes/webhookMessages.ts';
import type { User } from '../src/database/tables/accounts.ts';
import type { TestUser } from './testClient.ts';

type ChatUser = Pick<User, 'messengerPhone'>;

export function generatePhone() {
  return `1555${randomInt(1e9, 1e10)}`;
}

/** Returns a WhatsApp sender whose phone number is linked to no account. */
export function createSender() {
  return { messengerPhone: generatePhone() };
}

export function buildPhotoMessage(user: ChatUser, mediaId: string, fields: Partial<MediaFields> = {}) {
  return buildMediaMessage({ from: user.messengerPhone, type: 'image', mediaId, mimeType: 'image/jpeg', ...fields });
}

/** Creates a signed-in user whose WhatsApp account is linked. The user has sent nothing, so the window is closed. */
export async function createLinkedUser(
  server: { createUser(columns: Partial<User>): Promise<TestUser> },
  columns: Partial<User> = {},
) {
  const messengerPhone = columns.messengerPhone ?? generatePhone();
  const user = await server.createUser({ messengerPhone, messengerUserId: `US.${messengerPhone}`, ...columns });
  return { ...user, messengerPhone };
}

/** The user's side of the WhatsApp chat. */
export function createTestChat(gateway: FakeMessengerGateway, serverUrl: string, runJobs: () => Promise<void>) {
  /** Posts `message` to the webhook, then runs the jobs that it causes. */
  async function deliverMessage(message: WebhookMessage) {
    await gateway.replayMessages(serverUrl, [message]);
    await runJobs();
    return message;
  }

  function deliverText(user: ChatUser, body: string, fields: MessageFields = {}) {
    return deliverMessage(buildTextMessage({ from: user.messengerPhone, body, ...fields }));
  }

  function deliverMedia(user: ChatUser, content: Buffer, fields: Omit<MediaFields, 'mediaId'>) {
    return deliverMessage(
      buildMediaMessage({ from: user.messengerPhone, mediaId: gateway.addMedia(content), ...fields }),
    );
  }

  function listSentMessages(user: ChatUser) {
    return gateway.sentMessages.filter((message) => message.recipient.phone === user.messengerPhone);
  }

  function listSentTexts(user: ChatUser) {
    return listSentMessages(user).flatMap(({ content }) => (content.kind === 'text' ? content.text : []));
  }

  function listSentReactions(user: ChatUser) {
    return listSentMessages(user).flatMap(({ content }) => (content.kind === 'reaction' ? content.emoji : []));
  }

  return { deliverMessage, deliverText, deliverMedia, listSentMessages, listSentTexts, listSentReactions };
}
