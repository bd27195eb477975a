import type { Translator } from '@save-search/locales';
import type { ComponentChildren, VNode } from 'preact';
import { Logo } from '../../../http/pages/Logo.tsx';

interface PublicLayoutProps {
  t: Translator;
  width: 'narrow' | 'wide';
  children: ComponentChildren;
}

export function PublicLayout({ t, width, children }: PublicLayoutProps): VNode {
  return (
    <div class={`page ${width}`}>
      <header class="brand">
        <Logo />
        {t('common.appName')}
      </header>
      <main>{children}</main>
      <footer class="caption">{t('sharing.page.footer')}</footer>
    </div>
  );
}
