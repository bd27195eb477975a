import { randomUUID } from 'node:crypto';
import {
  MAX_NOTE_LENGTH,
  MAX_PAGE_BYTES,
  type DesktopSave,
  type DesktopSaveResult,
  type ItemSource,
} from '@save-search/contract';
import { appendNote } from '@save-search/text';
import { runAsUser } from '../../database/database.ts';
import type { User } from '../../database/tables/accounts.ts';
import { ApiError } from '../../http/apiError.ts';
import type { Services } from '../../services.ts';
import { buildLinkContent, type ItemDraft } from '../items/itemDrafts.ts';
import { saveItem } from '../items/saveItem.ts';
import { enqueuePageCapture } from './pageCaptures.ts';

function buildDraft(save: DesktopSave, source: ItemSource, now: Date): ItemDraft {
  return {
    ...buildLinkContent(save.url, save.title),
    id: randomUUID(),
    source,
    createdAt: now,
    note: appendNote(save.selection?.trim() ?? '', save.note ?? ''),
    tagNames: save.tags,
    pendingFile: save.html ? Buffer.from(save.html) : undefined,
  };
}

function assertDraftSize({ note = '', pendingFile }: ItemDraft): void {
  if (note.length > MAX_NOTE_LENGTH) {
    throw new ApiError(
      'note_too_long',
      `selection and note have ${note.length} characters of ${MAX_NOTE_LENGTH} allowed`,
    );
  }
  if (pendingFile && pendingFile.length > MAX_PAGE_BYTES) {
    throw new ApiError('file_too_large', `html has ${pendingFile.length} bytes of ${MAX_PAGE_BYTES} allowed`);
  }
}

export function saveFromDesktop(
  { database, clock }: Services,
  user: User,
  save: DesktopSave,
  source: ItemSource,
): Promise<DesktopSaveResult> {
  const now = clock.getNow();
  const draft = buildDraft(save, source, now);
  assertDraftSize(draft);

  return runAsUser(database, user.id, async (transaction) => {
    const { outcome, itemId, createdAt } = await saveItem(transaction, user, draft, now);
    const isDuplicate = outcome === 'duplicate';
    if (isDuplicate && draft.pendingFile) {
      await enqueuePageCapture(transaction, { ownerId: user.id, itemId, html: draft.pendingFile });
    }
    return { isDuplicate, createdAt: createdAt.toISOString() };
  });
}
