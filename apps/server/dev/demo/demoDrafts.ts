import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { DateTime } from 'luxon';
import type { RecognizedText } from '../../src/adapters/ai/aiService.ts';
import type { User } from '../../src/database/tables/accounts.ts';
import {
  buildFileContent,
  buildLinkContent,
  buildLocationContent,
  buildTextContent,
  type ItemContent,
  type ItemDraft,
} from '../../src/features/items/itemDrafts.ts';
import { LIBRARY_ITEMS } from './data/libraryItems.ts';
import { getRecordingPath } from './demoTranscriber.ts';
import type { DemoContent, DemoItem } from './demoTypes.ts';
import { drawConversation } from './drawing/drawConversation.ts';
import { drawDocument } from './drawing/drawDocument.ts';
import { drawIllustration } from './drawing/drawIllustration.ts';
import { drawReceipt } from './drawing/drawReceipt.ts';
import type { DrawnImage } from './drawing/textCanvas.ts';
import { resolveTime } from './resolveTime.ts';
import { getCachedResult } from './resultCache.ts';

export interface DemoDraft {
  draft: ItemDraft;
  /** The text that is drawn in the draft's image. */
  recognizedText?: RecognizedText;
}

type BuiltContent = ItemContent & Pick<DemoDraft, 'recognizedText'>;

/** Derives a UUID from the user and a key of `LIBRARY_ITEMS`, so that seeding twice creates no second item. */
export function getDemoItemId(user: Pick<User, 'id'>, itemName: string): string {
  const digest = createHash('sha256').update(`${user.id}/${itemName}`).digest('hex');
  const versionGroup = `4${digest.slice(12, 15)}`;
  const variantGroup = `8${digest.slice(15, 18)}`;
  return [digest.slice(0, 8), digest.slice(8, 12), versionGroup, variantGroup, digest.slice(18, 30)].join('-');
}

async function buildImageContent({ jpeg, recognizedText }: DrawnImage): Promise<BuiltContent> {
  return { ...(await buildFileContent({ content: jpeg })), recognizedText };
}

async function buildContent(content: DemoContent, savedAt: DateTime): Promise<BuiltContent> {
  if ('text' in content) {
    return buildTextContent(content.text);
  }
  if ('page' in content) {
    return buildLinkContent(content.page.url, content.page.title);
  }
  if ('place' in content) {
    return buildLocationContent(content.place);
  }
  if ('receipt' in content) {
    return buildImageContent(await getCachedResult([content, savedAt], () => drawReceipt(content.receipt, savedAt)));
  }
  if ('conversation' in content) {
    return buildImageContent(await getCachedResult([content], () => drawConversation(content.conversation)));
  }
  if ('illustration' in content) {
    return buildFileContent({ content: await drawIllustration(content.illustration, 'portrait') });
  }
  if ('recording' in content) {
    return buildFileContent({ content: await readFile(getRecordingPath(content.recording)) });
  }
  const pdf = await getCachedResult([content], async () => drawDocument(content.document));
  return buildFileContent({ content: pdf, fileName: `${content.document.title}.pdf` });
}

async function buildDraft(id: string, item: DemoItem, now: DateTime): Promise<DemoDraft> {
  const { content, savedAt, source = 'messenger', ...userFields } = item;
  const createdAt = resolveTime(savedAt, now);
  const { recognizedText, ...itemContent } = await buildContent(content, createdAt);
  return {
    draft: {
      ...itemContent,
      ...userFields,
      id,
      source,
      isTitleProvisional: !item.title,
      createdAt: createdAt.toJSDate(),
    },
    recognizedText,
  };
}

/** Returns the demo library, dated relative to `now`. */
export function buildDemoDrafts(user: User, now: Date): Promise<DemoDraft[]> {
  const localNow = DateTime.fromJSDate(now, { zone: user.timezone });
  return Promise.all(
    Object.entries(LIBRARY_ITEMS).map(([name, item]) => buildDraft(getDemoItemId(user, name), item, localNow)),
  );
}
