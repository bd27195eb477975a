import type { ToneName } from '@save-search/design';
import type { CSSProperties } from 'preact';

export function getToneStyle(tone: ToneName): CSSProperties {
  return { color: `var(--${tone}-color)`, background: `var(--${tone}-tint)` };
}
