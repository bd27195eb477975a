import { MAX_MERCHANT_LENGTH, type ReceiptRow } from '@save-search/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Row, TextField, useFormatter } from '../../../ui';
import { DateField } from './DateField';
import { ReceiptPreview } from './ReceiptPreview';
import type { RowForm } from './useRowForm';

const EXAMPLE_AMOUNT = '18.40';
const CURRENCY_CODE_LENGTH = 3;

interface CellFieldsProps {
  row: ReceiptRow;
  form: RowForm;
  isEditable: boolean;
}

export function CellFields({
  row,
  form: { texts, invalidNames, changeText },
  isEditable,
}: CellFieldsProps): ReactElement {
  const { t } = useTranslation();
  const example = useFormatter().formatAmount(EXAMPLE_AMOUNT);

  return (
    <>
      <TextField
        label={t('receipts.columns.merchant')}
        value={texts.merchant}
        onChangeText={(text) => changeText('merchant', text)}
        readOnly={!isEditable}
        maxLength={MAX_MERCHANT_LENGTH}
        autoCapitalize="words"
        returnKeyType="done"
      />
      <Row gap="md" align="stretch">
        <ReceiptPreview itemId={row.itemId} />
        <Column flex={1} gap="md">
          <DateField
            value={texts.date}
            month={row.month}
            isDisabled={!isEditable}
            onChange={(date) => changeText('date', date)}
          />
          <TextField
            label={t('receipts.columns.amount')}
            value={texts.amount}
            onChangeText={(text) => changeText('amount', text)}
            error={invalidNames.includes('amount') ? t('receipts.editor.invalidAmount', { example }) : null}
            readOnly={!isEditable}
            inputMode="decimal"
            returnKeyType="done"
            selectTextOnFocus
          />
          <TextField
            label={t('receipts.columns.currency')}
            value={texts.currency}
            onChangeText={(text) => changeText('currency', text)}
            error={invalidNames.includes('currency') ? t('receipts.editor.invalidCurrency') : null}
            readOnly={!isEditable}
            maxLength={CURRENCY_CODE_LENGTH}
            autoCapitalize="characters"
            autoCorrect={false}
            returnKeyType="done"
            selectTextOnFocus
          />
        </Column>
      </Row>
    </>
  );
}
