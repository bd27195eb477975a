import { Bookmark } from 'lucide-preact';
import type { VNode } from 'preact';
import { useState } from 'preact/hooks';
import { getMessage } from '../getMessage.ts';
import { ErrorBanner } from '../ui/ErrorBanner.tsx';
import { StatusHeader } from '../ui/StatusHeader.tsx';
import { ConnectionField } from './ConnectionField.tsx';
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
      <ConnectionField
        label={getMessage('serverAddress')}
        inputmode="url"
        placeholder="https://save.example"
        value={address}
        onValueChange={setAddress}
      />
      {(status === 'invalidServerAddress' || status === 'serverNotFound') && <ErrorBanner messageName={status} />}
      <ConnectionField
        label={getMessage('token')}
        autocomplete="off"
        placeholder="XXXX-XXXX-XXXX-XXXX"
        value={token}
        onValueChange={setToken}
      />
      {status === 'invalidToken' && <ErrorBanner messageName={status} />}
      <p class="caption">{getMessage('tokenHint')}</p>
      <button class="button" disabled={status === 'pending'}>
        {getMessage('connect')}
      </button>
    </form>
  );
}
