import type { VNode } from 'preact';
import { getMessage } from '../getMessage.ts';
import type { Draft } from '../storage.ts';
import { ErrorBanner } from '../ui/ErrorBanner.tsx';
import type { FailureReason, SaveResult, SaveTarget } from '../workerMessages.ts';
import { DraftForm } from './DraftForm.tsx';
import { SaveStatus } from './SaveStatus.tsx';

interface SavePanelProps {
  target: SaveTarget;
  initialDraft: Draft;
  /** Undefined while the save is in progress. */
  result?: SaveResult;
  onRetry: () => void;
}

export function SavePanel({ target, initialDraft, result, onRetry }: SavePanelProps): VNode {
  const failureReason = result?.status === 'failed' ? result.reason : undefined;

  if (failureReason === 'unsupportedPage') {
    return (
      <>
        <SaveStatus result={result} />
        <ErrorBanner messageName={failureReason} />
      </>
    );
  }
  return (
    <>
      <SaveStatus result={result} />
      <PageCard target={target} />
      {failureReason ? (
        <SaveFailure reason={failureReason} onRetry={onRetry} />
      ) : (
        <DraftForm target={target} initialDraft={initialDraft} />
      )}
    </>
  );
}

function PageCard({ target }: { target: SaveTarget }): VNode {
  const siteName = URL.parse(target.url)?.hostname.replace(/^www\./, '') ?? '';
  return (
    <section class="card row page">
      <span class="tile link" aria-hidden="true">
        {siteName.charAt(0).toUpperCase()}
      </span>
      <div>
        <p class="page-title" dir="auto">
          {target.title || target.url}
        </p>
        <p class="caption">{siteName}</p>
      </div>
    </section>
  );
}

function SaveFailure({ reason, onRetry }: { reason: FailureReason; onRetry: () => void }): VNode {
  const isTokenRefused = reason === 'unauthorized';
  return (
    <>
      <ErrorBanner messageName={reason} />
      {!isTokenRefused && (
        <button class="button" onClick={onRetry}>
          {getMessage('retry')}
        </button>
      )}
      {(isTokenRefused || reason === 'offline') && (
        <button class={isTokenRefused ? 'button' : 'button neutral'} onClick={() => chrome.runtime.openOptionsPage()}>
          {getMessage('changeConnection')}
        </button>
      )}
    </>
  );
}
