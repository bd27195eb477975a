import type { VNode } from 'preact';
import { useContext } from 'preact/hooks';
import { OpenUrlContext } from '../links.ts';

/** Captures "https://example.com/a" and WhatsApp's bold markup, "*Commands*". */
const URL_OR_BOLD_TEXT = /(https?:\/\/\S*[^\s.,!?)]|\*[^\s*][^*\n]*\*)/;

function Link({ url }: { url: string }): VNode {
  const openUrl = useContext(OpenUrlContext);

  function handleClick(event: MouseEvent): void {
    event.preventDefault();
    openUrl(url);
  }

  return (
    <a href={url} onClick={handleClick}>
      {url}
    </a>
  );
}

function renderMatch(match: string): VNode | string {
  if (match.startsWith('*')) {
    return <strong>{match.slice(1, -1)}</strong>;
  }
  return URL.canParse(match) ? <Link url={match} /> : match;
}

export function MessageText({ text }: { text: string }): VNode {
  // `split` puts the captured matches at the odd indexes.
  const parts = text.split(URL_OR_BOLD_TEXT).map((part, index) => (index % 2 === 1 ? renderMatch(part) : part));
  return (
    <p class="message-text" dir="auto">
      {parts}
    </p>
  );
}
