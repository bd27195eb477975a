import type { VNode } from 'preact';

export function Logo(): VNode {
  return (
    <svg class="logo" viewBox="0 0 24 24" fill="none" stroke="currentColor" stroke-width="2" aria-hidden="true">
      <path stroke-linejoin="round" d="M8 3.5h8A2.5 2.5 0 0 1 18.5 6v14.5L12 16.5l-6.5 4V6A2.5 2.5 0 0 1 8 3.5Z" />
    </svg>
  );
}
