import { REFUND_LABELS } from './data/amountLabels.ts';
import { CURRENCY_CODES, CURRENCY_SIGNS } from './data/currencies.ts';
import { compilePhrases } from './receiptText.ts';

/** `€`, `r$`, `rp`, `chf`. */
const CURRENCY = `(?:${compilePhrases([...CURRENCY_CODES, ...CURRENCY_SIGNS.map(({ signs }) => signs)]).source})`;

const NEGATIVE_AMOUNT_SOURCES = [
  // `-5.00`, `-r$ 5,00`, but not `total - 5.00`.
  String.raw`(?:^|[ :])[-−](?:${CURRENCY} ?)?\d`,
  // `$-5.00`, `chf-5.00`.
  String.raw`(?:^|[ :])${CURRENCY}[-−]\d`,
  // `5,00-`, `5,00- eur`, but not `5,-`.
  String.raw`\d-(?: ?${CURRENCY})?$`,
  // `($5.00)`.
  String.raw`\(${CURRENCY}? ?[\d.,]+[.,]\d\d\)$`,
];
const NEGATIVE_AMOUNT = new RegExp(NEGATIVE_AMOUNT_SOURCES.join('|'), 'u');
const REFUND_LABEL = compilePhrases(REFUND_LABELS);

export function isRefundLine(normalizedLine: string): boolean {
  return NEGATIVE_AMOUNT.test(normalizedLine) || REFUND_LABEL.test(normalizedLine);
}
