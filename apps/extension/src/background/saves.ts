import { tagNamesSchema, webUrlSchema, type DesktopSave } from '@save-search/contract';
import { sendSave } from '../serverRequests.ts';
import { EMPTY_DRAFT, readConnection, readDraft, writeDraft } from '../storage.ts';
import type { SaveResult, SaveTarget } from '../workerMessages.ts';
import { capturePage } from './capturePage.ts';

/** Matches the separators of "recipe, weekend" and "#recipe #weekend", and the Arabic comma. */
const TAG_SEPARATOR = /[,،#]/;

async function sendTarget({ url, title }: SaveTarget, fields: Partial<DesktopSave>): Promise<SaveResult> {
  const connection = await readConnection();
  if (!connection) {
    return { status: 'failed', reason: 'unauthorized' };
  }
  if (!webUrlSchema.safeParse(url).success) {
    return { status: 'failed', reason: 'unsupportedPage' };
  }
  return sendSave(connection, { url, title, ...fields });
}

export async function saveTarget(target: SaveTarget): Promise<SaveResult> {
  return sendTarget(target, target.kind === 'page' ? await capturePage(target.tabId) : {});
}

/** Saves the URL again, which adds the draft to its item. A draft that fails stays stored. */
export async function saveDraft(target: SaveTarget): Promise<SaveResult> {
  const draft = await readDraft(target.url);
  const tags = draft.tags.split(TAG_SEPARATOR).filter((name) => name.trim() !== '');
  if (!tagNamesSchema.safeParse(tags).success) {
    return { status: 'failed', reason: 'invalidTags' };
  }

  const result = await sendTarget(target, { note: draft.note, tags });
  // A reopened popup can change the draft during the request.
  const currentDraft = await readDraft(target.url);
  if (result.status === 'saved' && currentDraft.note === draft.note && currentDraft.tags === draft.tags) {
    await writeDraft(target.url, EMPTY_DRAFT);
  }
  return result;
}
