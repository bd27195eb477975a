import { createContext, useContext, useMemo, type ReactElement, type ReactNode } from 'react';
import { createDateFormatter, type DateFormatter } from './dateFormatter';
import { createNumberFormatter, type NumberFormatter } from './numberFormatter';
import { useLanguageTag } from './useLocale';

export type Formatter = DateFormatter & NumberFormatter;

const FormatterContext = createContext<Formatter | null>(null);

export function FormatterProvider({ timezone, children }: { timezone: string; children: ReactNode }): ReactElement {
  const languageTag = useLanguageTag();
  const formatter = useMemo(
    () => ({ ...createDateFormatter(languageTag, timezone), ...createNumberFormatter(languageTag) }),
    [languageTag, timezone],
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
