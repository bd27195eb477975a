import type { VNode } from 'preact';
import { useEffect, useRef, useState } from 'preact/hooks';
import type { DemoUser } from '../../demo/demoTypes.ts';
import type { ConsoleState } from '../consoleContract.ts';
import { Chat } from './chat/Chat.tsx';
import { UNLINKED_PHONE } from './chat/senders.ts';
import { createSignInLink } from './consoleApi.ts';
import { isAppLink, OpenUrlContext } from './links.ts';
import { PhoneFrame } from './preview/PhoneFrame.tsx';
import { usePreview } from './preview/usePreview.ts';
import { Sidebar } from './sidebar/Sidebar.tsx';
import { useConsoleState } from './useConsoleState.ts';

export function Console({ initialState }: { initialState: ConsoleState }): VNode {
  const { state, isConnected } = useConsoleState(initialState);
  const preview = usePreview(state, openUrl);
  const [senderPhone, setSenderPhone] = useState(state.accounts[0]?.messengerPhone ?? UNLINKED_PHONE);
  const [draftText, setDraftText] = useState('');
  const inputRef = useRef<HTMLTextAreaElement>(null);

  const signedInAccount = state.accounts.find((account) => account.email === preview.signedInEmail);
  const signedInPhone = signedInAccount?.messengerPhone ?? UNLINKED_PHONE;

  useEffect(() => {
    if (preview.signedInEmail) {
      setSenderPhone(signedInPhone);
    }
  }, [preview.signedInEmail, signedInPhone]);

  /** Routes `url` as a phone does: to WhatsApp, to the app or to the browser. */
  function openUrl(url: string): void {
    const { hostname, searchParams } = new URL(url);
    if (hostname === 'wa.me') {
      setSenderPhone(signedInPhone);
      setDraftText((text) => searchParams.get('text') ?? text);
      inputRef.current?.focus();
    } else if (isAppLink(url, state.appLinks)) {
      preview.controls?.deliverUrl(url);
    } else {
      window.open(url, '_blank', 'noopener');
    }
  }

  async function signIn(account: DemoUser): Promise<void> {
    setSenderPhone(account.messengerPhone);
    preview.signInWithLink((await createSignInLink(account.email)).url);
  }

  return (
    <OpenUrlContext.Provider value={openUrl}>
      {!isConnected && (
        <p class="connection-banner" role="alert">
          The server has stopped. Run <code>npm run dev</code> to continue.
        </p>
      )}
      <main class="console">
        <Sidebar state={state} preview={preview} onSignIn={signIn} />
        <Chat
          state={state}
          senderPhone={senderPhone}
          draft={{ text: draftText, setText: setDraftText, inputRef }}
          onSelectSender={setSenderPhone}
        />
        <PhoneFrame preview={preview} />
      </main>
    </OpenUrlContext.Provider>
  );
}
