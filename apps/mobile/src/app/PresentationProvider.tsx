import type { Locale } from '@save-search/contract';
import { createI18n, selectLanguageTag, selectLocale } from '@save-search/locales';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar, useColorScheme, View } from 'react-native';
import type { Preferences } from '../data/storage/preferences';
import { useDevice } from '../device/DeviceProvider';
import { FormatterProvider, ThemeProvider, useTheme } from '../ui';

interface PresentationProviderProps {
  locale?: Locale;
  timezone?: string;
  appearance?: Preferences['appearance'];
  children: ReactNode;
}

/** Provides the language, formats and theme. An omitted setting follows the device. */
export function PresentationProvider({
  locale,
  timezone,
  appearance = 'system',
  children,
}: PresentationProviderProps): ReactElement {
  const { localization } = useDevice();
  const systemThemeName = useColorScheme() === 'dark' ? 'dark' : 'light';
  const deviceLanguageTags = localization.getLanguageTags();
  const languageTag = selectLanguageTag(locale ?? selectLocale(deviceLanguageTags), deviceLanguageTags);
  const i18n = useMemo(() => createI18n(languageTag), [languageTag]);

  return (
    <I18nextProvider i18n={i18n}>
      <FormatterProvider timezone={timezone ?? localization.getTimeZone()}>
        <ThemeProvider name={appearance === 'system' ? systemThemeName : appearance}>
          <Background>{children}</Background>
        </ThemeProvider>
      </FormatterProvider>
    </I18nextProvider>
  );
}

function Background({ children }: { children: ReactNode }): ReactElement {
  const { name, colors } = useTheme();
  return (
    <View style={{ flex: 1, backgroundColor: colors.background }}>
      <StatusBar barStyle={name === 'dark' ? 'light-content' : 'dark-content'} />
      {children}
    </View>
  );
}
