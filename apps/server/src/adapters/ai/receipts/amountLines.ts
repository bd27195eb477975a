import * as labels from './data/amountLabels.ts';
import { type Amount, findAmounts, joinDigitGroups } from './findAmounts.ts';
import { compilePhrases, countWords, type Reading } from './receiptText.ts';
import { isRefundLine } from './refunds.ts';

export type LineRole =
  'finalTotal' | 'total' | 'subtotal' | 'tax' | 'surcharge' | 'adjustment' | 'cash' | 'payment' | 'change' | 'item';

export interface AmountLine extends Amount {
  role: LineRole;
  /** Whether the line has a refund's sign or label. `cents` is always positive. */
  isNegative: boolean;
}

/** A line with more words is a sentence, whatever labels it contains. */
const MAX_LABEL_WORD_COUNT = 7;
/** A word longer than a currency code, or a rate: the line has a label of its own. */
const OWN_LABEL = /\p{L}{4}|%/u;

export const TOTAL_LABEL = compilePhrases(labels.TOTAL_LABELS);
const CONVERSATION_WORD = compilePhrases(labels.CONVERSATION_WORDS);
const INCLUSION_WORD = compilePhrases(labels.INCLUSION_WORDS);

/** The first match decides, so `Total discount` is an adjustment and `Total tax` is a tax. */
const ROLE_PATTERNS: [LineRole, RegExp][] = [
  ['subtotal', compilePhrases(labels.SUBTOTAL_LABELS)],
  ['change', compilePhrases(labels.CHANGE_LABELS)],
  ['finalTotal', compilePhrases(labels.FINAL_TOTAL_LABELS)],
  ['adjustment', compilePhrases(labels.ADJUSTMENT_LABELS)],
  ['tax', compilePhrases(labels.TAX_LABELS)],
  ['surcharge', compilePhrases(labels.SURCHARGE_LABELS)],
  ['cash', compilePhrases(labels.CASH_LABELS)],
  ['total', TOTAL_LABEL],
  ['payment', compilePhrases(labels.PAYMENT_LABELS)],
];

/** Returns the amount and role of each line that has an amount, from top to bottom. */
export function findAmountLines(reading: Reading, currency: string): AmountLine[] {
  return reading.flatMap(({ normalized }, index) => {
    const role = classifyLine(normalized);
    const nextLine = reading[index + 1]?.normalized ?? '';
    const isAmountOnNextLine = role !== 'item' && !/\d/.test(normalized) && !OWN_LABEL.test(nextLine);
    const amountText = isAmountOnNextLine ? nextLine : normalized;
    // On an item's line, `2 450` is a quantity and a price.
    const amounts = findAmounts(role === 'item' ? amountText : joinDigitGroups(amountText, currency), currency);
    const amount = selectAmount(amounts, normalized);
    if (!amount) {
      return [];
    }
    // The sum row of a tax table, `Total 26.00 1.56`, ends with the tax.
    const isTaxTableRow = role === 'total' && amounts.some((other) => other.isFormatted && other.cents > amount.cents);
    return [{ ...amount, role: isTaxTableRow ? 'tax' : role, isNegative: isRefundLine(amountText) }];
  });
}

export function isTotalLine({ role }: AmountLine): boolean {
  return role === 'finalTotal' || role === 'total';
}

/** A line ends with its amount, except that `Total 18.40 incl. VAT 3.07` ends with the tax. */
function selectAmount(amounts: Amount[], line: string): Amount | undefined {
  const formattedAmounts = amounts.filter(({ isFormatted }) => isFormatted);
  if (isTaxInclusiveTotal(line)) {
    formattedAmounts.sort((first, second) => first.cents - second.cents);
  }
  return formattedAmounts.at(-1) ?? amounts.at(-1);
}

function classifyLine(line: string): LineRole {
  if (countWords(line) > MAX_LABEL_WORD_COUNT || CONVERSATION_WORD.test(line)) {
    return 'item';
  }
  const role = ROLE_PATTERNS.find(([, pattern]) => pattern.test(line))?.[0] ?? 'item';
  return (role === 'tax' || role === 'total') && isTaxInclusiveTotal(line) ? 'finalTotal' : role;
}

/** True for `Total incl. VAT`, false for `VAT included in total`. */
function isTaxInclusiveTotal(line: string): boolean {
  const labelIndex = line.search(TOTAL_LABEL);
  return labelIndex >= 0 && labelIndex < line.search(INCLUSION_WORD);
}
