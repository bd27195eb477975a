import { LINK_CODE_LENGTH } from '@save-search/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device/DeviceProvider';
import { CodeCells, Pressable, Skeleton, useToast } from '../../ui';

/** Shows `code`, and copies it when pressed. */
export function LinkCodeButton({ code }: { code: string }): ReactElement {
  const { t } = useTranslation();
  const { clipboard, haptics } = useDevice();
  const showToast = useToast();

  function copyCode(): void {
    clipboard.writeText(code);
    haptics.triggerFeedback('success');
    showToast({ message: t('onboarding.link.codeCopied') });
  }

  // The spaces make a screen reader spell the code.
  return (
    <Pressable aria-label={t('onboarding.link.copyCode', { code: [...code].join(' ') })} onPress={copyCode}>
      <CodeCells code={code} />
    </Pressable>
  );
}

export function LinkCodeSkeleton(): ReactElement {
  return (
    <Skeleton>
      <CodeCells code="" cellCount={LINK_CODE_LENGTH} />
    </Skeleton>
  );
}
