import type { ComponentChildren, VNode } from 'preact';

interface MessageLayoutProps {
  title: string;
  message: string;
  children?: ComponentChildren;
}

export const messageStylesheet = `
.message { display: grid; gap: 16px; align-content: center; justify-items: center; min-height: 90dvh;
  max-width: 420px; margin: auto; padding: 32px 16px; text-align: center; text-wrap: balance; }
.message .logo { width: 72px; height: 72px; padding: 18px; border-radius: 22px;
  background: var(--accent-tint); color: var(--accent-color); }
.message .button { width: 100%; margin-top: 8px; }
`;

export function Logo(): VNode {
  return (
    <svg class="logo" viewBox="0 0 24 24" fill="none" stroke="currentColor" stroke-width="2" aria-hidden="true">
      <path stroke-linejoin="round" d="M8 3.5h8A2.5 2.5 0 0 1 18.5 6v14.5L12 16.5l-6.5 4V6A2.5 2.5 0 0 1 8 3.5Z" />
    </svg>
  );
}

/** A centered page with one message and its actions. It needs `messageStylesheet`. */
export function MessageLayout({ title, message, children }: MessageLayoutProps): VNode {
  return (
    <main class="message">
      <Logo />
      <h1>{title}</h1>
      <p class="secondary">{message}</p>
      {children}
    </main>
  );
}
