import { Check } from 'lucide-preact';
import { getMessage } from '../getMessage.ts';
import { readConnection } from '../storage.ts';
import { renderPage } from '../ui/renderPage.tsx';
import { StatusHeader } from '../ui/StatusHeader.tsx';
import { ConnectionForm } from './ConnectionForm.tsx';

function showConfirmation(): void {
  renderPage(<StatusHeader icon={Check} title={getMessage('connected')} message={getMessage('connectedMessage')} />);
}

// Set-up has its own tab, because the popup closes when the user leaves it to copy the address or the token.
const connection = await readConnection();
renderPage(<ConnectionForm initialAddress={connection?.serverUrl ?? ''} onConnected={showConfirmation} />);
