import type { VNode } from 'preact';
import { getMessage } from '../getMessage.ts';
import type { MessageName } from '../messageCatalog.ts';

export function ErrorBanner({ messageName }: { messageName: MessageName }): VNode {
  return (
    <p class={messageName === 'itemLimitReached' ? 'banner warning' : 'banner'} role="alert">
      {getMessage(messageName)}
    </p>
  );
}
