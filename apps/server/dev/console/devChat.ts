import type { DevServices } from '../devServices.ts';
import type { SentMessage } from '../fakes/fakeMessengerGateway.ts';
import type { ChatContent, ChatMessage, UserMessage } from './consoleContract.ts';
import { renderTemplate } from './renderTemplate.ts';
import { toWebhookMessage } from './toWebhookMessage.ts';

/** Both sides of every chat with the capture contact, kept in memory. */
interface DevChat {
  /** Oldest first. */
  listMessages(): ChatMessage[];
  /** Posts `message` to the production webhook. */
  sendMessage(message: UserMessage): Promise<void>;
  /** Returns the file of a message from either side. */
  findFile(fileId: string): Promise<{ content: Buffer; mimeType: string } | undefined>;
}

/** Returns null for a reaction, which is shown on the message that it refers to. */
function toChatContent({ id, content }: SentMessage): ChatContent | null {
  switch (content.kind) {
    case 'reaction':
      return null;
    case 'location':
      return { kind: 'location', ...content.location };
    case 'file': {
      const { content: bytes, ...fields } = content;
      return { ...fields, fileId: id, sizeBytes: bytes.length };
    }
    case 'template':
      return renderTemplate(content);
    default:
      return content;
  }
}

function toContactMessage(message: SentMessage): ChatMessage | null {
  const { id, quotedMessageId, recipient, sentAt } = message;
  const content = toChatContent(message);
  if (!content) {
    return null;
  }
  const phone = recipient.phone ?? '';
  return { id, author: 'contact', phone, content, isForwarded: false, quotedMessageId, sentAt: sentAt.getTime() };
}

function getReactionsByMessageId(sentMessages: SentMessage[]): Map<string, string> {
  const reactions = sentMessages.map((message) => message.content).filter((content) => content.kind === 'reaction');
  return new Map(reactions.map((reaction) => [reaction.messageId, reaction.emoji]));
}

export function createDevChat({ messenger, clock }: DevServices, apiUrl: string): DevChat {
  const userMessages: ChatMessage[] = [];

  function listMessages(): ChatMessage[] {
    const reactions = getReactionsByMessageId(messenger.sentMessages);
    return [
      ...userMessages.map((message) => ({ ...message, reaction: reactions.get(message.id) })),
      ...messenger.sentMessages.flatMap((message) => toContactMessage(message) ?? []),
    ].sort((first, second) => first.sentAt - second.sentAt);
  }

  return {
    listMessages,
    async sendMessage(message) {
      const webhookMessage = toWebhookMessage(message);
      const sentAt = clock.getNow().getTime();
      await messenger.replayMessages(apiUrl, [webhookMessage]);
      userMessages.push({ ...message, id: webhookMessage.id, author: 'user', sentAt });
    },
    async findFile(fileId) {
      const contactContent = messenger.sentMessages.find((message) => message.id === fileId)?.content;
      if (contactContent?.kind === 'file') {
        return contactContent;
      }
      const userFiles = userMessages.map((message) => message.content).filter((content) => content.kind === 'file');
      const userFile = userFiles.find((file) => file.fileId === fileId);
      return userFile && { mimeType: userFile.mimeType, content: await messenger.fetchMedia(fileId, Infinity) };
    },
  };
}
