import type { ComponentChildren, VNode } from 'preact';
import { Logo } from './Logo.tsx';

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
