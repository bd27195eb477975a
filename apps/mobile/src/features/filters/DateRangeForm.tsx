import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, DatePicker, SegmentedControl, useFormatter } from '../../ui';
import { createDateRange, getInclusiveEnd, type DateRange } from './dateRanges';

interface DateRangeFormProps {
  initialRange: DateRange;
  onSubmit: (range: DateRange) => void;
}

type Bound = 'firstDay' | 'lastDay';

export function DateRangeForm({ initialRange: { dateFrom, dateTo }, onSubmit }: DateRangeFormProps): ReactElement {
  const { t } = useTranslation();
  const { toDateTime, formatIsoDate, formatShortDate } = useFormatter();
  const today = formatIsoDate(Date.now());
  const [bound, setBound] = useState<Bound>('firstDay');
  const [days, setDays] = useState<Record<Bound, string>>({
    firstDay: dateFrom ? formatIsoDate(dateFrom) : today,
    lastDay: dateTo ? formatIsoDate(getInclusiveEnd(dateTo)) : today,
  });

  /** A bound that passes the other one moves it too, so the range is never reversed. */
  function selectDay(day: string): void {
    const newDays = { ...days, [bound]: day };
    setDays(newDays.firstDay <= newDays.lastDay ? newDays : { firstDay: day, lastDay: day });
  }

  return (
    <>
      <SegmentedControl<Bound>
        options={[
          { value: 'firstDay', label: t('library.dates.from', { date: formatShortDate(days.firstDay) }) },
          { value: 'lastDay', label: t('library.dates.until', { date: formatShortDate(days.lastDay) }) },
        ]}
        value={bound}
        onChange={setBound}
      />
      <Card padding="sm">
        <DatePicker
          key={bound}
          accessibilityLabel={t(`library.dates.${bound}`)}
          value={days[bound]}
          maximumDate={today}
          onChange={selectDay}
        />
      </Card>
      <Button
        label={t('library.dates.apply')}
        onPress={() => onSubmit(createDateRange(toDateTime(days.firstDay), toDateTime(days.lastDay)))}
      />
    </>
  );
}
