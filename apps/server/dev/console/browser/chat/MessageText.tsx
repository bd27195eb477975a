import type { VNode } from 'preact';
import { useContext } from 'preact/hooks';
import { OpenUrlContext } from '../links.ts';

/** Captures "https://example.com/a" and WhatsApp's bold markup, "*Commands*". */
const URL_OR_BOLD_TEXT = /(https?:\/\/\S*[^\s.,!?)]|\*[^\s*][^*\n]*\*)/;

export function MessageText({ text }: { text: string }): VNode {
  const openUrl = useContext(OpenUrlContext);

  function renderMatch(match: string): VNode | string {
    if (match.startsWith('*')) {
      return <strong>{match.slice(1, -1)}</strong>;
    }
    function handleClick(event: MouseEvent): void {
      event.preventDefault();
      openUrl(match);
    }
    return URL.canParse(match) ? (
      <a href={match} onClick={handleClick}>
        {match}
      </a>
    ) : (
      match
    );
  }

  // `split` puts the captured matches at the odd indexes.
  const parts = text.split(URL_OR_BOLD_TEXT).map((part, index) => (index % 2 === 1 ? renderMatch(part) : part));
  return (
    <p class="message-text" dir="auto">
      {parts}
    </p>
  );
}
