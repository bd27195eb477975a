import type { VNode } from 'preact';
import { UNLINKED_PHONE } from './senders.ts';

const LINKED_TEXTS = {
  title: 'Send anything',
  body: 'A link, a photo, a voice note, a document, a place or a thought. It shows up on the phone, read and tagged.',
};
const UNLINKED_TEXTS = {
  title: 'Start from scratch',
  body: 'This number belongs to no demo user. Sign up in the app with any email address, and tap “Send code” to link it.',
};

export function EmptyChat({ senderPhone }: { senderPhone: string }): VNode {
  const { title, body } = senderPhone === UNLINKED_PHONE ? UNLINKED_TEXTS : LINKED_TEXTS;
  return (
    <div class="empty-chat">
      <div class="illustrations" aria-hidden="true">
        <span class="tram" />
        <span class="pottery" />
        <span class="receipt" />
      </div>
      <h2>{title}</h2>
      <p class="secondary">{body}</p>
    </div>
  );
}
