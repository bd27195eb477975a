import type { VNode } from 'preact';
import type { ConsoleState } from '../../consoleContract.ts';
import { formatPhone, PLAN_NAMES } from '../labels.ts';

/** A sender that belongs to no account until it sends a link code. */
export const UNLINKED_PHONE = '15550001003';

interface ChatHeaderProps {
  state: ConsoleState;
  senderPhone: string;
  onSelectSender(phone: string): void;
}

export function ChatHeader({ state, senderPhone, onSelectSender }: ChatHeaderProps): VNode {
  const senders = [
    ...state.accounts.map((account) => ({ label: PLAN_NAMES[account.plan], phone: account.messengerPhone })),
    { label: 'New number', phone: UNLINKED_PHONE },
  ];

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
        {senders.map(({ label, phone }) => (
          <label key={phone} title={`Send from ${formatPhone(phone)}`}>
            <input type="radio" name="sender" checked={phone === senderPhone} onChange={() => onSelectSender(phone)} />
            {label}
          </label>
        ))}
      </div>
    </header>
  );
}
