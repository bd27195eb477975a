import { CheckCheck, Forward, Reply } from 'lucide-preact';
import type { VNode } from 'preact';
import { useLayoutEffect, useRef } from 'preact/hooks';
import type { ChatMessage, UserContent } from '../../consoleContract.ts';
import { IconButton } from '../controls.tsx';
import { MessageContent } from './MessageContent.tsx';
import { Quote } from './Quote.tsx';

const TIME_FORMAT = new Intl.DateTimeFormat(undefined, { timeStyle: 'short' });

interface MessageListProps {
  messages: ChatMessage[];
  onReply(messageId: string): void;
  onSelect(selection: UserContent, messageId: string): void;
}

function Message({ message, messages, onReply, onSelect }: MessageListProps & { message: ChatMessage }): VNode {
  const quotedMessage = messages.find((candidate) => candidate.id === message.quotedMessageId);
  return (
    <article class={`message from-${message.author}`}>
      <div class="bubble">
        {message.isForwarded && (
          <p class="bubble-label">
            <Forward size={14} /> Forwarded
          </p>
        )}
        {quotedMessage && <Quote message={quotedMessage} />}
        <MessageContent content={message.content} onSelect={(selection) => onSelect(selection, message.id)} />
        <time>
          {TIME_FORMAT.format(message.sentAt)}
          {message.author === 'user' && <CheckCheck size={14} />}
        </time>
        {message.reaction && <span class="reaction">{message.reaction}</span>}
      </div>
      <IconButton icon={Reply} label="Reply" onClick={() => onReply(message.id)} />
    </article>
  );
}

export function MessageList(props: MessageListProps): VNode {
  const listRef = useRef<HTMLDivElement>(null);
  const lastMessageId = props.messages.at(-1)?.id;

  // The list is a reversed flex column, so offset 0 is its end, also while an image loads.
  useLayoutEffect(() => {
    listRef.current?.scrollTo({ top: 0 });
  }, [lastMessageId]);

  return (
    <div ref={listRef} class="messages" role="log">
      <div>
        {props.messages.map((message) => (
          <Message key={message.id} {...props} message={message} />
        ))}
      </div>
    </div>
  );
}
