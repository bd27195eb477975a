import { render, type VNode } from 'preact';
import { getMessage } from '../getMessage.ts';

export function renderPage(content: VNode): void {
  document.documentElement.lang = getMessage('locale');
  document.documentElement.dir = getMessage('textDirection');
  document.title = getMessage('appName');
  render(<main class="window stack">{content}</main>, document.body);
}
