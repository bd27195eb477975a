import { createNumberFormatter, type NumberFormatter } from '@save-search/locales';
import { createContext, useContext, useMemo, useSyncExternalStore, type ReactElement, type ReactNode } from 'react';
import { subscribeToForeground } from '../../device/foreground';
import { createDateFormatter, type DateFormatter } from './dateFormatter';
import { useLanguageTag } from './useLocale';

export interface Formatter extends DateFormatter, NumberFormatter {
  /** The user's date when the app last came to the foreground, as `YYYY-MM-DD`. */
  today: string;
}

const FormatterContext = createContext<Formatter | null>(null);

export function FormatterProvider({ timezone, children }: { timezone: string; children: ReactNode }): ReactElement {
  const languageTag = useLanguageTag();
  const dateFormatter = useMemo(() => createDateFormatter(languageTag, timezone), [languageTag, timezone]);
  const numberFormatter = useMemo(() => createNumberFormatter(languageTag), [languageTag]);
  // A return to the app on a later day renders each relative date, such as "Today", again.
  const today = useSyncExternalStore(subscribeToForeground, () => dateFormatter.formatIsoDate(Date.now()));
  const formatter = useMemo(
    () => ({ ...dateFormatter, ...numberFormatter, today }),
    [dateFormatter, numberFormatter, today],
  );
  return <FormatterContext value={formatter}>{children}</FormatterContext>;
}

/** Formats dates and numbers in the user's locale and time zone. */
export function useFormatter(): Formatter {
  const formatter = useContext(FormatterContext);
  if (!formatter) {
    throw new Error('useFormatter requires a FormatterProvider ancestor');
  }
  return formatter;
}
