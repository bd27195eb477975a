import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { useDevice } from '../../device/DeviceProvider';
import type { ColorName } from '../theme/themes';
import { IconButton } from './IconButton';

interface CopyButtonProps {
  text: string;
  /** The accessibility label, such as "Copy link". */
  label: string;
  color?: ColorName;
}

const CONFIRMATION_DURATION_MS = 2000;

export function CopyButton({ text, label, color = 'accent' }: CopyButtonProps): ReactElement {
  const { t } = useTranslation();
  const { clipboard, haptics } = useDevice();
  const [isCopied, setIsCopied] = useState(false);

  useEffect(() => {
    if (!isCopied) {
      return undefined;
    }
    const timer = setTimeout(() => setIsCopied(false), CONFIRMATION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isCopied]);

  function copyText(): void {
    clipboard.writeText(text);
    haptics.triggerFeedback('success');
    AccessibilityInfo.announceForAccessibility(t('common.copied'));
    setIsCopied(true);
  }

  return (
    <IconButton
      variant="plain"
      icon={isCopied ? Check : Copy}
      color={isCopied ? 'accent' : color}
      label={label}
      onPress={copyText}
    />
  );
}
