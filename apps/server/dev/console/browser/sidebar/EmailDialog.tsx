import type { VNode } from 'preact';
import { useContext } from 'preact/hooks';
import type { CapturedEmail } from '../../consoleContract.ts';
import { Dialog } from '../controls.tsx';
import { OpenUrlContext } from '../links.ts';

export function EmailDialog({ email, onClose }: { email: CapturedEmail; onClose(): void }): VNode {
  const openUrl = useContext(OpenUrlContext);

  function interceptLinks(frame: HTMLIFrameElement): void {
    for (const link of frame.contentDocument?.links ?? []) {
      link.addEventListener('click', (event) => {
        event.preventDefault();
        onClose();
        openUrl(link.href);
      });
    }
  }

  return (
    <Dialog title={email.subject} subtitle={`To ${email.to}`} onClose={onClose}>
      {/* The sandbox runs no script and submits no form. The same origin lets this component handle its links. */}
      <iframe
        class="email-body"
        title="Email"
        sandbox="allow-same-origin"
        srcdoc={email.html}
        onLoad={(event) => interceptLinks(event.currentTarget)}
      />
    </Dialog>
  );
}
