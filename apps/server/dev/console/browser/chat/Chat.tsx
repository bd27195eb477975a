import { X } from 'lucide-preact';
import type { VNode } from 'preact';
import { useState } from 'preact/hooks';
import type { ConsoleState, UserContent } from '../../consoleContract.ts';
import { createSample, sendMessage } from '../consoleApi.ts';
import { ErrorMessage, IconButton, Switch } from '../controls.tsx';
import { useAction } from '../useAction.ts';
import { ChatHeader } from './ChatHeader.tsx';
import { Composer } from './Composer.tsx';
import type { Draft } from './composerControls.tsx';
import { EmptyChat } from './EmptyChat.tsx';
import { MessageList } from './MessageList.tsx';
import { Quote } from './Quote.tsx';
import { SampleButtons } from './SampleButtons.tsx';

interface ChatProps {
  state: ConsoleState;
  senderPhone: string;
  draft: Draft;
  onSelectSender(phone: string): void;
}

export function Chat({ state, senderPhone, draft, onSelectSender }: ChatProps): VNode {
  const [isForwarded, setIsForwarded] = useState(false);
  const [quotedMessageId, setQuotedMessageId] = useState<string | null>(null);
  const actions = useAction();
  const messages = state.messages.filter((message) => message.phone === senderPhone);
  const quotedMessage = messages.find((message) => message.id === quotedMessageId);

  async function sendContent(content: UserContent): Promise<void> {
    await sendMessage({ phone: senderPhone, content, isForwarded, quotedMessageId: quotedMessage?.id ?? null });
    setQuotedMessageId(null);
  }

  function sendSelection(content: UserContent, listMessageId: string): void {
    actions.runAction(() =>
      sendMessage({ phone: senderPhone, content, isForwarded: false, quotedMessageId: listMessageId }),
    );
  }

  function startReply(messageId: string): void {
    setQuotedMessageId(messageId);
    setIsForwarded(false);
    draft.inputRef.current?.focus();
  }

  return (
    <section class="chat" aria-label="WhatsApp chat">
      <ChatHeader state={state} senderPhone={senderPhone} onSelectSender={onSelectSender} />
      {messages.length > 0 ? (
        <MessageList messages={messages} onReply={startReply} onSelect={sendSelection} />
      ) : (
        <EmptyChat senderPhone={senderPhone} />
      )}
      <footer>
        <div class="chat-options">
          <h2 class="section-title">Send a sample</h2>
          <Switch label="Forwarded" isOn={isForwarded} onChange={setIsForwarded} />
        </div>
        <SampleButtons onSelect={(name) => actions.runAction(async () => sendContent(await createSample(name)))} />
        <ErrorMessage prefix="Not sent" message={actions.errorMessage} />
        {quotedMessage && (
          <div class="composer-attachment">
            <Quote message={quotedMessage} />
            <IconButton icon={X} label="Cancel reply" onClick={() => setQuotedMessageId(null)} />
          </div>
        )}
        <Composer draft={draft} actions={actions} onSend={sendContent} />
      </footer>
    </section>
  );
}
