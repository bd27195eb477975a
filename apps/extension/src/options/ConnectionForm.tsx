import { Bookmark } from 'lucide-preact';
import type { VNode } from 'preact';
import { useState } from 'preact/hooks';
import { getMessage } from '../getMessage.ts';
import { ErrorBanner } from '../ui/ErrorBanner.tsx';
import { StatusHeader } from '../ui/StatusHeader.tsx';
import { connectServer, type ConnectionStatus } from './connectServer.ts';

interface ConnectionFormProps {
  initialAddress: string;
  onConnected: () => void;
}

export function ConnectionForm({ initialAddress, onConnected }: ConnectionFormProps): VNode {
  const [address, setAddress] = useState(initialAddress);
  const [token, setToken] = useState('');
  const [status, setStatus] = useState<ConnectionStatus | 'pending'>();

  async function submitForm(event: Event): Promise<void> {
    event.preventDefault();
    setStatus('pending');
    const newStatus = await connectServer(address, token);
    setStatus(newStatus);
    if (newStatus === 'valid') {
      onConnected();
    }
  }

  return (
    <form class="stack" onSubmit={submitForm}>
      <StatusHeader icon={Bookmark} title={getMessage('connectTitle')} message={getMessage('connectMessage')} />
      <label>
        <span>{getMessage('serverAddress')}</span>
        <input
          class="field"
          dir="ltr"
          inputmode="url"
          placeholder="https://save.example"
          spellcheck={false}
          required
          value={address}
          onInput={(event) => setAddress(event.currentTarget.value)}
        />
      </label>
      {(status === 'invalidServerAddress' || status === 'serverNotFound') && <ErrorBanner messageName={status} />}
      <label>
        <span>{getMessage('token')}</span>
        <input
          class="field"
          dir="ltr"
          autocomplete="off"
          placeholder="XXXX-XXXX-XXXX-XXXX"
          spellcheck={false}
          required
          value={token}
          onInput={(event) => setToken(event.currentTarget.value)}
        />
      </label>
      {status === 'invalidToken' && <ErrorBanner messageName={status} />}
      <p class="caption">{getMessage('tokenHint')}</p>
      <button class="button" disabled={status === 'pending'}>
        {getMessage('connect')}
      </button>
    </form>
  );
}
