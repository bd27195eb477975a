import * as labels from './data/amountLabels.ts';
import { type Amount, findAmounts, joinDigitGroups } from './findAmounts.ts';
import { compilePhrases, countWords, type Reading } from './receiptText.ts';
import { isRefundLine } from './refunds.ts';

export type LineRole =
  'finalTotal' | 'total' | 'subtotal' | 'tax' | 'surcharge' | 'adjustment' | 'cash' | 'payment' | 'change' | 'item';

export interface AmountLine extends Amount {
  role: LineRole;
  /** Whether the line has a refund's sign or label. `cents` is always positive. */
  isRefund: boolean;
}

/** A line with more words is a sentence, whatever labels it contains. */
const MAX_LABEL_WORD_COUNT = 7;
/** A word longer than a currency code, or a rate: the line has a label of its own. */
const OWN_LABEL = /\p{L}{4}|%/u;

const TOTAL_LABEL = compilePhrases(labels.TOTAL_LABELS);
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
    // On an item's line, `2 450` is a quantity and a price.
    const amountText = role === 'item' ? normalized : joinDigitGroups(selectAmountText(normalized, nextLine), currency);
    const amounts = findAmounts(amountText, currency);
    const amount = selectAmount(amounts, normalized);
    if (!amount) {
      return [];
    }
    return [
      { ...amount, role: isTaxTableRow(role, amounts, amount) ? 'tax' : role, isRefund: isRefundLine(amountText) },
    ];
  });
}

/** A label's amount can be on the next line. */
function selectAmountText(labelLine: string, nextLine: string): string {
  return /\d/.test(labelLine) || OWN_LABEL.test(nextLine) ? labelLine : nextLine;
}

/** The sum row of a tax table, `Total 26.00 1.56`, ends with the tax. */
function isTaxTableRow(role: LineRole, amounts: Amount[], lastAmount: Amount): boolean {
  return role === 'total' && amounts.some(({ isFormatted, cents }) => isFormatted && cents > lastAmount.cents);
}

export function isTotalLine({ role }: AmountLine): boolean {
  return role === 'finalTotal' || role === 'total';
}

/** A line ends with its amount, except that `Total 18.40 incl. VAT 3.07` ends with the tax. */
function selectAmount(amounts: Amount[], line: string): Amount | undefined {
  const formattedAmounts = amounts.filter(({ isFormatted }) => isFormatted);
  if (isInclusiveTotal(line)) {
    formattedAmounts.sort((first, second) => first.cents - second.cents);
  }
  return formattedAmounts.at(-1) ?? amounts.at(-1);
}

function findLabelRole(text: string): LineRole {
  return ROLE_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0] ?? 'item';
}

function classifyLine(line: string): LineRole {
  if (countWords(line) > MAX_LABEL_WORD_COUNT || CONVERSATION_WORD.test(line)) {
    return 'item';
  }
  const role = findLabelRole(line);
  switch (role) {
    case 'tax':
    case 'total':
      return isInclusiveTotal(line) ? 'finalTotal' : role;
    case 'surcharge':
    case 'adjustment':
      return isAdjustedTotal(line) ? 'finalTotal' : role;
    default:
      return role;
  }
}

/** True for `Total with tip`, false for `Total savings with card` and the suggestion `Total with 20% tip`. */
function isAdjustedTotal(line: string): boolean {
  const label = line.slice(0, line.search(INCLUSION_WORD));
  return isInclusiveTotal(line) && findLabelRole(label) === 'total' && !line.includes('%');
}

/** True for `Total incl. VAT` and `Total with tip`, false for `VAT included in total`. */
function isInclusiveTotal(line: string): boolean {
  const labelIndex = line.search(TOTAL_LABEL);
  return labelIndex >= 0 && labelIndex < line.search(INCLUSION_WORD);
}
