import type { VNode } from 'preact';
import type { ChatMessage } from '../../consoleContract.ts';
import { summarizeContent } from '../labels.ts';

export function Quote({ message }: { message: ChatMessage }): VNode {
  return (
    <blockquote class="quote row-text">
      <strong>{message.author === 'user' ? 'You' : 'Save Search'}</strong>
      <span>{summarizeContent(message.content)}</span>
    </blockquote>
  );
}
