import { LOCALES, type Locale } from '@save-search/contract';
import Languages from 'lucide-react-native/icons/languages';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount, useUpdateAccount } from '../../../data/hooks/useAccount';
import { ListRow, OptionSheet, useErrorToast } from '../../../ui';

/** These are not translated, so that users can find their language from any other. */
const NATIVE_NAMES: Record<Locale, string> = {
  en: 'English',
  es: 'Español',
  pt: 'Português',
  fr: 'Français',
  de: 'Deutsch',
  it: 'Italiano',
  nl: 'Nederlands',
  id: 'Bahasa Indonesia',
  hi: 'हिन्दी',
  ar: 'العربية',
};
const OPTIONS = LOCALES.map((locale) => ({ value: locale, label: NATIVE_NAMES[locale] }));

export function LanguageRow(): ReactElement {
  const { t } = useTranslation();
  const showError = useErrorToast();
  const account = useAccount();
  const updateAccount = useUpdateAccount();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <ListRow
        icon={Languages}
        tone="link"
        title={t('settings.language.title')}
        value={NATIVE_NAMES[account.locale]}
        isLoading={updateAccount.isPending}
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        isVisible={isSheetVisible}
        title={t('settings.language.title')}
        footnote={t('settings.language.footnote')}
        options={OPTIONS}
        value={account.locale}
        onChange={(locale) => updateAccount.mutate({ locale }, { onError: showError })}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
