import { MAX_MEDIA_BYTES, MAX_MEDIA_MEGABYTES, MAX_NOTE_LENGTH } from '@save-search/contract';
import { splitAnnotation } from '@save-search/text';
import { MediaTooLargeError } from '../../adapters/messenger/messengerErrors.ts';
import type { InboundContent } from '../../adapters/messenger/messengerGateway.ts';
import { addMilliseconds } from '../../clock.ts';
import { buildFileContent, buildLocationContent, buildTextContent } from '../items/itemDrafts.ts';
import { planCommand, planSelection } from './commands/planCommand.ts';
import { ALBUM_INTERVAL_MS } from './messageJobs.ts';
import { planRefusal, type MessageContext, type MessagePlan } from './messagePlan.ts';
import { annotateQuotedItems } from './quotedItems.ts';
import { saveContents, saveText, type CapturedContent } from './saveContents.ts';

const EMPTY_PLAN: MessagePlan = { isReadOnly: true, applyPlan: () => Promise.resolve() };

function planSave(contents: CapturedContent[]): MessagePlan {
  return { applyPlan: (context) => saveContents(context, contents) };
}

function planOversizedMedia({ t }: MessageContext): MessagePlan {
  return planRefusal(t('chat.problems.fileTooLarge', { megabytes: MAX_MEDIA_MEGABYTES }));
}

async function planText(context: MessageContext, text: string): Promise<MessagePlan> {
  const { message, t } = context;
  if (text.length > MAX_NOTE_LENGTH) {
    return planRefusal(t('chat.problems.noteTooLong', { limit: MAX_NOTE_LENGTH }));
  }
  const commandPlan = message.isForwarded ? null : await planCommand(context, text.trim());
  if (commandPlan) {
    return commandPlan;
  }
  if (message.quotedMessageId) {
    return { isOrdered: true, applyPlan: (planContext) => annotateQuotedItems(planContext, text) };
  }
  return { applyPlan: (planContext) => saveText(planContext, text) };
}

async function planMedia(
  context: MessageContext,
  { mediaId, mimeType, fileName, caption }: Extract<InboundContent, { kind: 'media' }>,
): Promise<MessagePlan> {
  try {
    const content = await context.services.messenger.fetchMedia(mediaId, MAX_MEDIA_BYTES);
    const fileContent = await buildFileContent({ content, fileName, mimeType });
    return planSave([{ ...fileContent, ...splitAnnotation(caption, context.message) }]);
  } catch (error) {
    if (error instanceof MediaTooLargeError) {
      return planOversizedMedia(context);
    }
    throw error;
  }
}

async function hasAdjacentMedia({ services, user, message }: MessageContext): Promise<boolean> {
  const mediaMessage = await services.database
    .selectFrom('inboundMessages')
    .select('id')
    .where('ownerId', '=', user.id)
    .where('kind', '=', 'media')
    .where('sentAt', '>=', addMilliseconds(message.sentAt, -ALBUM_INTERVAL_MS))
    .where('sentAt', '<=', addMilliseconds(message.sentAt, ALBUM_INTERVAL_MS))
    .limit(1)
    .executeTakeFirst();
  return mediaMessage !== undefined;
}

export async function planMessage(context: MessageContext, content: InboundContent): Promise<MessagePlan> {
  switch (content.kind) {
    case 'text':
      return planText(context, content.text);
    case 'media':
      return planMedia(context, content);
    case 'oversized_media':
      return planOversizedMedia(context);
    case 'location':
      return planSave([buildLocationContent(content.location)]);
    case 'contacts':
      return planSave(content.contactTexts.map(buildTextContent));
    case 'selection':
      return planSelection(content.selectionId);
    case 'unsupported': {
      const isAlbumPart = content.mayBelongToAlbum && (await hasAdjacentMedia(context));
      return isAlbumPart ? EMPTY_PLAN : planRefusal(context.t('chat.problems.unsupported'));
    }
    case 'identity_change':
    case 'ignored':
      return EMPTY_PLAN;
  }
}
