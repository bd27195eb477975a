import type { VNode } from 'preact';
import type { ConsoleState } from '../../consoleContract.ts';
import { formatPhone } from '../labels.ts';
import { listSenders } from './senders.ts';

interface ChatHeaderProps {
  state: ConsoleState;
  senderPhone: string;
  onSelectSender(phone: string): void;
}

export function ChatHeader({ state, senderPhone, onSelectSender }: ChatHeaderProps): VNode {
  return (
    <header>
      <img class="app-icon" src="/icon.svg" alt="" />
      <div class="row-text">
        <strong>Save Search</strong>
        <span class="caption" title={formatPhone(state.contactPhone)}>
          Simulated WhatsApp
        </span>
      </div>
      <div class="senders" role="radiogroup" aria-label="Sender">
        {listSenders(state.accounts).map(({ label, phone }) => (
          <label key={phone} title={`Send from ${formatPhone(phone)}`}>
            <input type="radio" name="sender" checked={phone === senderPhone} onChange={() => onSelectSender(phone)} />
            {label}
          </label>
        ))}
      </div>
    </header>
  );
}
