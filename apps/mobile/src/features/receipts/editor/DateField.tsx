import { MIN_RECEIPT_DATE } from '@save-search/contract';
import { DateTime } from 'luxon';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  Column,
  createStyles,
  DatePicker,
  Pressable,
  radii,
  Sheet,
  sizes,
  spacing,
  Text,
  useFormatter,
} from '../../../ui';

interface DateFieldProps {
  /** `YYYY-MM-DD`, or empty. */
  value: string;
  /** The month at which the picker opens while `value` is empty. */
  month: string;
  isDisabled: boolean;
  onChange: (date: string) => void;
}

export function DateField({ value, month, isDisabled, onChange }: DateFieldProps): ReactElement {
  const { t } = useTranslation();
  const { toDateTime } = useFormatter();
  const styles = useStyles();
  const [pickedDate, setPickedDate] = useState<string | null>(null);
  const label = t('receipts.columns.date');
  const text = value ? toDateTime(value).toLocaleString(DateTime.DATE_MED) : t('receipts.editor.addDate');

  function confirmDate(date: string): void {
    onChange(date);
    setPickedDate(null);
  }

  return (
    <Column gap="sm">
      <Text variant="heading" color="secondary" style={styles.label}>
        {label}
      </Text>
      <Pressable
        feedback="highlight"
        aria-label={t('receipts.editor.dateValue', { date: text })}
        disabled={isDisabled}
        onPress={() => setPickedDate(value || `${month}-01`)}
        style={styles.frame}
      >
        <Text color={value ? 'primary' : 'accent'}>{text}</Text>
      </Pressable>
      <Sheet isVisible={pickedDate !== null} onClose={() => setPickedDate(null)} title={label}>
        {pickedDate !== null && (
          <>
            <Card padding="sm">
              <DatePicker
                accessibilityLabel={label}
                value={pickedDate}
                minimumDate={MIN_RECEIPT_DATE}
                onChange={setPickedDate}
              />
            </Card>
            <Button label={t('common.done')} onPress={() => confirmDate(pickedDate)} />
          </>
        )}
      </Sheet>
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  label: { paddingHorizontal: spacing.xs },
  frame: {
    minHeight: sizes.control,
    justifyContent: 'center',
    paddingStart: spacing.lg,
    paddingEnd: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.field,
    backgroundColor: colors.surface,
  },
}));
