import type { VNode } from 'preact';
import type { DemoUser } from '../../../demo/demoTypes.ts';
import type { ConsoleState } from '../../consoleContract.ts';
import { Switch } from '../controls.tsx';
import type { Preview } from '../preview/usePreview.ts';
import { AccountList } from './AccountList.tsx';
import { Inbox } from './Inbox.tsx';

interface SidebarProps {
  state: ConsoleState;
  preview: Preview;
  onSignIn(account: DemoUser): Promise<void>;
}

export function Sidebar({ state, preview, onSignIn }: SidebarProps): VNode {
  return (
    <aside class="sidebar">
      <header>
        <p class="brand">
          <img class="app-icon" src="/icon.svg" alt="" />
          Save Search <span class="badge">Dev console</span>
        </p>
        <h1>
          Send it in the chat. <em>Find it in the app.</em>
        </h1>
      </header>
      <AccountList accounts={state.accounts} signedInEmail={preview.signedInEmail} onSignIn={onSignIn} />
      <Inbox
        emails={state.emails}
        pushes={state.pushes}
        onOpenPush={(push) => preview.controls?.tapNotification(push.data)}
      />
      <footer>
        <Switch label="Phone offline" isOn={preview.isOffline} onChange={preview.setIsOffline} />
        <a href={`${state.apiUrl}/api/v1/openapi.json`} target="_blank">
          OpenAPI
        </a>
      </footer>
    </aside>
  );
}
