import type { VNode } from 'preact';
import { useState } from 'preact/hooks';
import { getMessage } from '../getMessage.ts';
import { EMPTY_DRAFT, isDraftEmpty, writeDraft, type Draft } from '../storage.ts';
import { ErrorBanner } from '../ui/ErrorBanner.tsx';
import { sendWorkerRequest, type SaveResult, type SaveTarget } from '../workerMessages.ts';

export function DraftForm({ target, initialDraft }: { target: SaveTarget; initialDraft: Draft }): VNode {
  const [draft, setDraft] = useState(initialDraft);
  const [result, setResult] = useState<SaveResult | { status: 'pending' }>();
  const isPending = result?.status === 'pending';

  /** Every keystroke is stored, because the popup closes without warning. */
  async function updateDraft(newDraft: Draft): Promise<void> {
    setDraft(newDraft);
    setResult(undefined);
    await writeDraft(target.url, newDraft);
  }

  async function submitForm(event: Event): Promise<void> {
    event.preventDefault();
    if (isDraftEmpty(draft)) {
      window.close();
      return;
    }
    setResult({ status: 'pending' });
    const newResult = await sendWorkerRequest({ action: 'saveDraft', target });
    setResult(newResult);
    if (newResult.status === 'saved') {
      setDraft(EMPTY_DRAFT);
    }
  }

  return (
    <form class="stack" onSubmit={submitForm}>
      <label>
        <span>{getMessage('note')}</span>
        <textarea
          class="field"
          rows={3}
          placeholder={getMessage('notePlaceholder')}
          readOnly={isPending}
          value={draft.note}
          onInput={(event) => updateDraft({ ...draft, note: event.currentTarget.value })}
        />
      </label>
      <label>
        <span>{getMessage('tags')}</span>
        <input
          class="field"
          placeholder={getMessage('tagsPlaceholder')}
          readOnly={isPending}
          value={draft.tags}
          onInput={(event) => updateDraft({ ...draft, tags: event.currentTarget.value })}
        />
      </label>
      {result?.status === 'failed' && <ErrorBanner messageName={result.reason} />}
      {result?.status === 'saved' && (
        <p class="banner success" role="status">
          {getMessage('detailsAdded')}
        </p>
      )}
      <button class="button" disabled={isPending}>
        {isDraftEmpty(draft) ? getMessage('done') : getMessage('addDetails')}
      </button>
    </form>
  );
}
