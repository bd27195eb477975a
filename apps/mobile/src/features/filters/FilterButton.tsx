import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../ui';

interface FilterButtonProps {
  name: string;
  /** Undefined while the filter is off. */
  valueLabel: string | undefined;
  onPress: () => void;
}

export function FilterButton({ name, valueLabel, onPress }: FilterButtonProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Chip
      trailingIcon={ChevronDown}
      label={valueLabel ?? name}
      accessibilityLabel={valueLabel && t('library.filters.activeLabel', { filter: name, value: valueLabel })}
      isActive={valueLabel !== undefined}
      onPress={onPress}
    />
  );
}
