import { getTextDirection } from '@save-search/locales';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../device/DeviceProvider';
import { ConfirmationSheet, useLocale } from '../ui';

/** Offers a restart whenever the language and the layout differ in direction, after a sign-in or a setting alike. */
export function RestartPrompt(): ReactElement | null {
  const { localization } = useDevice();
  const textDirection = getTextDirection(useLocale());

  if (textDirection === localization.getLayoutDirection()) {
    return null;
  }
  return <RestartSheet onConfirm={() => localization.restartWithLayoutDirection(textDirection)} />;
}

function RestartSheet({ onConfirm }: { onConfirm: () => void }): ReactElement {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(true);

  return (
    <ConfirmationSheet
      isVisible={isVisible}
      variant="primary"
      title={t('common.restart.title')}
      message={t('common.restart.message')}
      confirmLabel={t('common.restart.confirm')}
      cancelLabel={t('common.restart.cancel')}
      onConfirm={onConfirm}
      onClose={() => setIsVisible(false)}
    />
  );
}
