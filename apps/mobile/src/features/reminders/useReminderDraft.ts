import type { Reminder } from '@save-search/contract';
import { parseReminder, type ParsedReminder } from '@save-search/text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter, useLocale } from '../../ui';

export interface ReminderDraft {
  /** The plain words that give the time. For a new reminder they give the text too. */
  phrase: string;
  setPhrase: (phrase: string) => void;
  text: string;
  /** Applies to an existing reminder only. */
  setText: (text: string) => void;
  time: ParsedReminder;
  /** Phrases that resolve to a future time. There are none for a recurring phrase, which they cannot replace. */
  suggestions: string[];
  applySuggestion: (suggestion: string) => void;
  /** Resolves `phrase` again at the current time. */
  refreshTime: () => void;
  hasChanges: boolean;
}

/** An existing reminder has a separate text, so that a weekday in its words never changes its time. */
export function useReminderDraft(reminder: Reminder | undefined): ReminderDraft {
  const { t } = useTranslation();
  const locale = useLocale();
  const { timezone } = useFormatter();
  const [{ phrase, now }, setInput] = useState(() => ({ phrase: '', now: new Date() }));
  const [editedText, setText] = useState(reminder?.text);
  const setPhrase = (newPhrase: string): void => setInput({ phrase: newPhrase, now: new Date() });

  const context = { locale, timezone, now };
  const parsed = parseReminder(phrase, context);
  const phraseText = 'text' in parsed ? parsed.text : phrase.trim();
  const keepsStoredTime = reminder && phrase.trim() === '' && new Date(reminder.dueAt) > now;
  const allSuggestions = Object.values(t('reminders.form.suggestions', { returnObjects: true }));
  // Parsed once, so that a keystroke parses only `phrase`.
  const [suggestions] = useState(() =>
    allSuggestions.filter((suggestion) => parseReminder(suggestion, context).status === 'parsed'),
  );

  function applySuggestion(suggestion: string): void {
    const hasTextInPhrase = !reminder && phraseText !== '';
    const continuation = suggestion.charAt(0).toLocaleLowerCase(locale) + suggestion.slice(1);
    setPhrase(hasTextInPhrase ? `${phraseText} ${continuation}` : suggestion);
  }

  return {
    phrase,
    setPhrase,
    text: editedText ?? phraseText,
    setText,
    time: keepsStoredTime ? { status: 'parsed', dueAt: new Date(reminder.dueAt), text: '' } : parsed,
    suggestions: parsed.status === 'recurring' ? [] : suggestions,
    applySuggestion,
    refreshTime: () => setPhrase(phrase),
    hasChanges: editedText !== reminder?.text || (phrase.trim() !== '' && !allSuggestions.includes(phrase)),
  };
}
