import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet, useFormatter } from '../../ui';
import { DateRangeForm } from './DateRangeForm';
import {
  DATE_PRESETS,
  findPreset,
  formatDateRange,
  getPresetRange,
  type DatePreset,
  type DateRange,
} from './dateRanges';
import type { FilterProps } from './filterProps';
import { OptionFilter } from './OptionFilter';

type DateOption = DatePreset | 'custom';

export function DateFilter({ filters, onChange }: FilterProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [isChoosingDates, setIsChoosingDates] = useState(false);
  const now = formatter.toDateTime(Date.now());
  const preset = findPreset(filters, now);
  const customLabel = preset ? undefined : formatDateRange(filters, t, formatter);

  function applyRange({ dateFrom, dateTo }: DateRange): void {
    setIsChoosingDates(false);
    onChange({ ...filters, dateFrom, dateTo });
  }

  function selectOption(option: DateOption | undefined): void {
    if (option === 'custom') {
      setIsChoosingDates(true);
    } else {
      applyRange(option ? getPresetRange(option, formatter.toDateTime(Date.now())) : {});
    }
  }

  return (
    <>
      <OptionFilter<DateOption>
        name={t('library.filters.date')}
        options={[
          { value: undefined, label: t('library.filters.anyDate') },
          ...DATE_PRESETS.map((value) => ({ value, label: t(`library.dates.presets.${value}`) })),
          { value: 'custom', label: t('library.dates.custom'), description: customLabel },
        ]}
        value={customLabel ? 'custom' : preset}
        valueLabel={customLabel}
        onChange={selectOption}
      />
      <Sheet isVisible={isChoosingDates} onClose={() => setIsChoosingDates(false)} title={t('library.dates.custom')}>
        <DateRangeForm initialRange={filters} onSubmit={applyRange} />
      </Sheet>
    </>
  );
}
