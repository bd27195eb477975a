import type { ParseContext } from '@save-search/text';
import type { Receipt, ReceiptSource } from '../aiService.ts';
import { findAmountLines } from './amountLines.ts';
import { detectReceipt } from './detectReceipt.ts';
import { formatCents } from './findAmounts.ts';
import { findCurrency } from './findCurrency.ts';
import { findDate } from './findDate.ts';
import { findMerchant } from './findMerchant.ts';
import { findTotal } from './findTotal.ts';
import { parseReading } from './receiptText.ts';
import { findRegionCurrency, getReceiptDateOrder } from './regions.ts';

/** Bounds the time for which a long document blocks the event loop. */
const MAX_TEXT_LENGTH = 20_000;

/** Reads a receipt's fields from OCR passes or a PDF's text. The passes vote, so one misread digit is outvoted. */
export function extractReceipt(source: ReceiptSource, context: ParseContext): Receipt {
  const readings = [source.text, ...source.alternateTexts].map((text) => parseReading(omitMiddle(text)));
  const currency = findCurrency(readings, findRegionCurrency(readings.flat(), context));
  const date = findDate(readings.flat(), getReceiptDateOrder(currency, context), context.now);
  const amountLines = readings.map((reading) => findAmountLines(reading, currency));
  const total = findTotal(amountLines);

  return {
    isReceipt: detectReceipt({ reading: readings[0] ?? [], amountLines, date }),
    date,
    merchant: findMerchant(readings),
    amount: total ? formatCents(total.cents) : null,
    currency,
    confidence: total?.confidence ?? 0,
  };
}

/** A long invoice has its merchant and date at the start, and its total at either end. */
function omitMiddle(text: string): string {
  if (text.length <= MAX_TEXT_LENGTH) {
    return text;
  }
  return `${text.slice(0, MAX_TEXT_LENGTH / 2)}\n${text.slice(-MAX_TEXT_LENGTH / 2)}`;
}
