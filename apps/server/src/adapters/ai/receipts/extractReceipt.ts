import type { ParseContext } from '@save-search/text';
import type { Receipt, RecognizedText } from '../aiService.ts';
import { findAmountLines } from './amountLines.ts';
import { detectReceipt } from './detectReceipt.ts';
import { formatCents } from './findAmounts.ts';
import { findCurrency } from './findCurrency.ts';
import { findDate } from './findDate.ts';
import { findMerchant } from './findMerchant.ts';
import { findRegionCurrency, getHomeCurrency } from './findRegionCurrency.ts';
import { findTotal } from './findTotal.ts';
import { parseReading } from './receiptText.ts';

/** About ten pages of an invoice. The limit bounds the time that a long document takes on the main thread. */
const MAX_TEXT_LENGTH = 20_000;

/** Reads a receipt's fields from OCR passes or a PDF's text. The passes vote, so one misread digit is outvoted. */
export function extractReceipt(source: RecognizedText, context: ParseContext): Receipt {
  const readings = [source.text, ...source.alternateTexts].map((text) => parseReading(text.slice(0, MAX_TEXT_LENGTH)));
  const currency = findCurrency(readings, findRegionCurrency(readings.flat()) ?? getHomeCurrency(context));
  const date = findDate(readings.flat(), currency, context);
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
