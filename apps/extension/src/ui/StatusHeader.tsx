import type { LucideIcon } from 'lucide-preact';
import type { VNode } from 'preact';

interface StatusHeaderProps {
  icon: LucideIcon;
  variant?: 'accent' | 'busy' | 'warning' | 'danger';
  title: string;
  message?: string;
}

export function StatusHeader({ icon: Icon, variant = 'accent', title, message }: StatusHeaderProps): VNode {
  return (
    <header class="row" role="status">
      <span class={`tile ${variant}`}>
        <Icon aria-hidden="true" />
      </span>
      <div>
        <h1>{title}</h1>
        {message && <p class="caption">{message}</p>}
      </div>
    </header>
  );
}
