import {
  editReceiptRowEndpoint,
  listAutomationsEndpoint,
  listReceiptMonthsEndpoint,
  listReceiptRowsEndpoint,
  RECEIPT_CELL_NAMES,
  type ReceiptCells,
  type ReceiptRow,
} from '@save-search/contract';
import { useState } from 'react';
import { hasErrorCode } from '../../../data/api/errors';
import { useEndpointMutation } from '../../../data/hooks/useEndpoint';
import { useDevice } from '../../../device/DeviceProvider';
import { useLanguageTag } from '../../../ui';
import { parseCellTexts, toCellTexts, type CellName, type CellTexts } from './cellTexts';

const EMPTY_CELLS: ReceiptCells = { date: null, merchant: null, amount: null, currency: '' };
const TABLE_ENDPOINTS = [listAutomationsEndpoint, listReceiptMonthsEndpoint, listReceiptRowsEndpoint];

export interface RowForm {
  texts: CellTexts;
  invalidNames: CellName[];
  hasChanges: boolean;
  isSaving: boolean;
  /** A failure that belongs to no field. */
  error: Error | null;
  changeText: (name: CellName, text: string) => void;
  /** Saves the changed cells. Without a change it saves all of them, which confirms a flagged row. */
  saveRow: () => void;
  closeForm: () => void;
}

export function useRowForm(row: ReceiptRow | null, onClose: () => void): RowForm {
  const { haptics } = useDevice();
  const edit = useEndpointMutation(editReceiptRowEndpoint, { invalidates: TABLE_ENDPOINTS });
  const [typedTexts, setTypedTexts] = useState<Partial<CellTexts>>({});
  const [invalidNames, setInvalidNames] = useState<CellName[]>([]);

  const savedTexts = toCellTexts(row ?? EMPTY_CELLS, useLanguageTag());
  const texts = { ...savedTexts, ...typedTexts };
  const changedNames = RECEIPT_CELL_NAMES.filter((name) => texts[name] !== savedTexts[name]);
  // The list of currency codes is the only rule that the server has and the contract lacks.
  const isCurrencyUnknown = hasErrorCode(edit.error, 'invalid_request');

  function changeText(name: CellName, text: string): void {
    setTypedTexts((previousTexts) => ({ ...previousTexts, [name]: text }));
    setInvalidNames((names) => names.filter((invalidName) => invalidName !== name));
    edit.reset();
  }

  function closeForm(): void {
    setTypedTexts({});
    setInvalidNames([]);
    edit.reset();
    onClose();
  }

  function completeSave(): void {
    haptics.triggerFeedback('success');
    closeForm();
  }

  function saveRow(): void {
    const names = changedNames.length > 0 ? changedNames : RECEIPT_CELL_NAMES;
    const result = parseCellTexts(Object.fromEntries(names.map((name) => [name, texts[name]])));
    setInvalidNames(result.invalidNames);
    if (row && result.cells) {
      edit.mutate({ params: { id: row.id }, body: result.cells }, { onSuccess: completeSave });
    }
  }

  return {
    texts,
    invalidNames: isCurrencyUnknown ? ['currency'] : invalidNames,
    hasChanges: changedNames.length > 0,
    isSaving: edit.isPending,
    error: isCurrencyUnknown ? null : edit.error,
    changeText,
    saveRow,
    closeForm,
  };
}
