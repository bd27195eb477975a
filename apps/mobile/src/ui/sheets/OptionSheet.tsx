import type { ToneName } from '@save-search/design';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { OptionRow } from '../controls/OptionRow';
import { ListSection } from '../layout/ListSection';
import { Sheet } from './Sheet';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: LucideIcon;
  tone?: ToneName;
}

interface OptionSheetProps<Value> {
  isVisible: boolean;
  onClose: () => void;
  title: string;
  options: readonly Option<Value>[];
  value: Value;
  /** The sheet closes after the call. */
  onChange: (value: Value) => void;
  footnote?: string;
}

export function OptionSheet<Value extends string | number | null | undefined>({
  options,
  value,
  onChange,
  footnote,
  ...sheetProps
}: OptionSheetProps<Value>): ReactElement {
  function selectValue(selectedValue: Value): void {
    onChange(selectedValue);
    sheetProps.onClose();
  }

  return (
    <Sheet {...sheetProps}>
      <ListSection footnote={footnote}>
        {options.map((option) => (
          <OptionRow
            key={String(option.value)}
            title={option.label}
            subtitle={option.description}
            icon={option.icon}
            tone={option.tone}
            isSelected={option.value === value}
            onPress={() => selectValue(option.value)}
          />
        ))}
      </ListSection>
    </Sheet>
  );
}
