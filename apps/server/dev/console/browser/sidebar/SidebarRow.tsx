import type { ToneName } from '@save-search/design';
import type { LucideIcon } from 'lucide-preact';
import type { ComponentChildren, VNode } from 'preact';
import { getToneStyle } from '../tones.ts';

interface SidebarRowProps {
  icon: LucideIcon;
  tone: ToneName;
  title: string;
  subtitle: string;
  /** Shown at the end of the row. */
  children?: ComponentChildren;
  onClick(): void;
}

export function SidebarRow({ icon: Icon, tone, title, subtitle, children, onClick }: SidebarRowProps): VNode {
  return (
    <button type="button" class="sidebar-row" onClick={onClick}>
      <span class="tone-icon" style={getToneStyle(tone)}>
        <Icon size={18} />
      </span>
      <span class="row-text">
        <strong>{title}</strong>
        <span class="caption" title={subtitle}>
          {subtitle}
        </span>
      </span>
      {children}
    </button>
  );
}
