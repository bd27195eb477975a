import { Bell, Inbox as InboxIcon, Mail } from 'lucide-preact';
import type { VNode } from 'preact';
import { useState } from 'preact/hooks';
import type { CapturedEmail, CapturedPush } from '../../consoleContract.ts';
import { EmailDialog } from './EmailDialog.tsx';
import { SidebarRow } from './SidebarRow.tsx';

interface InboxProps {
  emails: CapturedEmail[];
  pushes: CapturedPush[];
  onOpenPush(push: CapturedPush): void;
}

export function Inbox({ emails, pushes, onOpenPush }: InboxProps): VNode {
  const [openEmail, setOpenEmail] = useState<CapturedEmail | null>(null);

  const pushRows = pushes.map((push, index) => (
    <SidebarRow
      key={`push-${index}`}
      icon={Bell}
      tone="voice"
      title={push.title}
      subtitle={push.body}
      onClick={() => onOpenPush(push)}
    />
  ));
  const emailRows = emails.map((email, index) => (
    <SidebarRow
      key={`email-${index}`}
      icon={Mail}
      tone="accent"
      title={email.subject}
      subtitle={`To ${email.to}`}
      onClick={() => setOpenEmail(email)}
    />
  ));
  // Each group is newest first.
  const rows = [...emailRows.reverse(), ...pushRows.reverse()];

  return (
    <section class="inbox" aria-label="Mail and pushes">
      <h2 class="section-title">Mail and pushes</h2>
      {rows.length > 0 ? (
        <div class="row-group">{rows}</div>
      ) : (
        <p class="inbox-empty caption">
          <InboxIcon size={24} strokeWidth={1.5} />
          Nothing sent yet. Enter any email address in the app, and its sign-in link arrives here.
        </p>
      )}
      {openEmail && <EmailDialog email={openEmail} onClose={() => setOpenEmail(null)} />}
    </section>
  );
}
