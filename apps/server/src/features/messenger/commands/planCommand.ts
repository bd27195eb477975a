import { getTranslator, type Translator } from '@save-search/locales';
import { isReminderCommand } from '@save-search/text';
import { STOP_DIGEST_SELECTION_ID } from '../../notifications/renderNotice.ts';
import { planAnswer, type MessageContext, type MessagePlan } from '../messagePlan.ts';
import { planSearch } from './planSearch.ts';
import { sendSelectedItem } from './sendSelectedItem.ts';
import { setReminder } from './setReminder.ts';
import { stopDigest } from './stopDigest.ts';
import { undoLastSave } from './undoLastSave.ts';

const COMMAND_NAMES = ['find', 'undo', 'help', 'stop'] as const;
type CommandName = (typeof COMMAND_NAMES)[number];

/** Matches "/find pasta", and captures "find" and "pasta". */
const SLASH_COMMAND = /^\/(\S+)\s*(.*)$/s;
/** Matches "? pasta", also with the Arabic question mark, and captures "pasta". It does not match "???". */
const SEARCH_SHORTCUT = /^[?؟](?![?؟!])\s*(.*)$/s;

/** Ignores letter case and accents. */
const collator = new Intl.Collator('en', { sensitivity: 'base' });

/** A command's word in the user's language works, and so does its English word. */
function findCommandName(t: Translator, word: string): CommandName | undefined {
  const translators = [t, getTranslator('en')];
  return COMMAND_NAMES.find((name) =>
    translators.some((translate) => collator.compare(translate(`chat.commands.${name}`), word) === 0),
  );
}

/** Only a reply depends on an earlier message. */
function planReminder({ message }: MessageContext, text: string): MessagePlan {
  return { isOrdered: message.quotedMessageId !== null, applyPlan: (context) => setReminder(context, text) };
}

/** Returns null if the trimmed `text` is not a command, and so is content to save. */
export async function planCommand(context: MessageContext, text: string): Promise<MessagePlan | null> {
  const { user, t } = context;
  const shortcutQuery = SEARCH_SHORTCUT.exec(text)?.[1];
  if (shortcutQuery !== undefined) {
    return planSearch(context, shortcutQuery);
  }

  const [, word, argument = ''] = SLASH_COMMAND.exec(text) ?? [];
  switch (word && findCommandName(t, word)) {
    case 'find':
      return planSearch(context, argument);
    case 'undo':
      return { isOrdered: true, applyPlan: undoLastSave };
    case 'help':
      return planAnswer(t('chat.help', t('chat.commands', { returnObjects: true })));
    case 'stop':
      return { isReadOnly: true, applyPlan: stopDigest };
    default:
      return isReminderCommand(text, user.locale) ? planReminder(context, text) : null;
  }
}

export function planSelection(selectionId: string): MessagePlan {
  if (selectionId === STOP_DIGEST_SELECTION_ID) {
    return { isReadOnly: true, applyPlan: stopDigest };
  }
  return { isReadOnly: true, applyPlan: (context) => sendSelectedItem(context, selectionId) };
}
