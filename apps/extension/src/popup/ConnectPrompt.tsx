import { Bookmark } from 'lucide-preact';
import type { VNode } from 'preact';
import { getMessage } from '../getMessage.ts';
import { StatusHeader } from '../ui/StatusHeader.tsx';

export function ConnectPrompt(): VNode {
  return (
    <>
      <StatusHeader icon={Bookmark} title={getMessage('connectTitle')} message={getMessage('connectMessage')} />
      <button class="button" onClick={() => chrome.runtime.openOptionsPage()}>
        {getMessage('connect')}
      </button>
    </>
  );
}
