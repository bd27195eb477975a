import { useState, type ReactElement } from 'react';
import { OptionSheet, type Option } from '../../ui';
import { FilterButton } from './FilterButton';

interface OptionFilterProps<Value> {
  name: string;
  /** The option whose value is undefined turns the filter off. */
  options: readonly Option<Value | undefined>[];
  value: Value | undefined;
  /** Replaces the selected option's label on the chip. */
  valueLabel?: string;
  onChange: (value: Value | undefined) => void;
}

export function OptionFilter<Value extends string>({
  name,
  options,
  value,
  valueLabel,
  onChange,
}: OptionFilterProps<Value>): ReactElement {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const optionLabel = value && options.find((option) => option.value === value)?.label;

  return (
    <>
      <FilterButton name={name} valueLabel={valueLabel ?? optionLabel} onPress={() => setIsSheetVisible(true)} />
      <OptionSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={name}
        options={options}
        value={value}
        onChange={onChange}
      />
    </>
  );
}
