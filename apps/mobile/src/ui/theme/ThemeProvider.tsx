import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { useDevice } from '../../device/DeviceProvider';
import { useLocale } from '../format/useLocale';
import { getTheme, type Theme, type ThemeName } from './themes';

const ThemeContext = createContext(getTheme('light', 'en', 'ltr'));

/** Sets the theme of a subtree. Providers nest: the reader overrides the app's theme with its own. */
export function ThemeProvider({ name, children }: { name: ThemeName; children: ReactNode }): ReactElement {
  const locale = useLocale();
  const direction = useDevice().localization.getLayoutDirection();
  return <ThemeContext value={getTheme(name, locale, direction)}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
