import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { useLocale } from '../format/useLocale';
import { getTheme, type Theme, type ThemeName } from './themes';

const ThemeContext = createContext(getTheme('light', 'en'));

/** Sets the theme of a subtree. Providers nest: the reader overrides the app's theme with its own. */
export function ThemeProvider({ name, children }: { name: ThemeName; children: ReactNode }): ReactElement {
  const locale = useLocale();
  return <ThemeContext value={getTheme(name, locale)}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
