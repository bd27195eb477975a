import { type AmountLine, isTotalLine, type LineRole } from './amountLines.ts';
import { tallyVotes, type Vote } from './votes.ts';

/** How strongly a line of each role suggests that its amount is the total. */
const ROLE_WEIGHTS: Partial<Record<LineRole, number>> = {
  finalTotal: 4,
  total: 3,
  payment: 2,
  cash: 0.7,
  subtotal: 0.7,
};
const ARITHMETIC_WEIGHT = 2.5;
/** For a sum of subtotal and tax that stands in for an illegible total. */
const UNCONFIRMED_SUM_WEIGHT = 1.3;
const LARGEST_AMOUNT_WEIGHT = 0.5;
/** Scales the vote of an amount that is unlikely to be a total, whatever its label. */
const IMPLAUSIBLE_FACTOR = 0.25;
/** The lead over the second candidate, per reading, at which the confidence is 1. */
const DECISIVE_MARGIN = 4;
/** Cash totals are rounded to 5 or 10 cents. */
const MAX_ROUNDING_CENTS = 5;
/** A later total below this share of an amount is another sum, such as that of the taxes. */
const MIN_CORRECTED_TOTAL_SHARE = 0.5;

interface Total {
  cents: number;
  /** From 0 to 1. */
  confidence: number;
}

/** Lets every reading vote by its labels and its arithmetic. The confidence is the winner's lead. */
export function findTotal(readings: AmountLine[][]): Total | null {
  const votes = readings.flatMap((lines) => [
    ...voteByLabel(lines),
    ...voteBySubtotalAndTax(lines),
    ...voteByCashAndChange(lines),
    ...voteByLargestAmount(lines),
  ]);
  const [best, second] = tallyVotes(votes.filter(({ value }) => value > 0));
  if (!best || isRefund(best.value, readings)) {
    return null;
  }

  const margin = (best.weight - (second?.weight ?? 0)) / readings.length;
  return { cents: best.value, confidence: Number(Math.min(1, margin / DECISIVE_MARGIN).toFixed(2)) };
}

/** A refund is no expense, so it has no total. A minus sign in a minority of the readings is OCR noise. */
function isRefund(cents: number, readings: AmountLine[][]): boolean {
  const amountLines = readings.flat().filter((line) => line.cents === cents);
  const lines = amountLines.some(isTotalLine)
    ? amountLines.filter(isTotalLine)
    : amountLines.filter(({ role }) => role === 'subtotal');
  return lines.filter((line) => line.isRefund).length > lines.length / 2;
}

function voteByLabel(lines: AmountLine[]): Vote<number>[] {
  const hasFormattedAmounts = lines.some((line) => line.isFormatted);
  return lines.flatMap((line, index) => {
    const weight = ROLE_WEIGHTS[line.role];
    if (weight === undefined || (!line.isFormatted && !isTotalLine(line))) {
      return [];
    }
    const isImplausible = (hasFormattedAmounts && !line.isFormatted) || isSuperseded(line, lines.slice(index + 1));
    return [{ value: line.cents, weight: isImplausible ? weight * IMPLAUSIBLE_FACTOR : weight }];
  });
}

/** Whether a later total is this amount after rounding, a tax, a tip, a discount or all later charges. */
function isSuperseded(line: AmountLine, laterLines: AmountLine[]): boolean {
  const chargeSum = selectCents(laterLines, ['tax', 'surcharge']).reduce((sum, cents) => sum + cents, 0);
  const corrections = [chargeSum, ...selectCents(laterLines, ['tax', 'surcharge', 'adjustment'])];
  return laterLines.filter(isTotalLine).some(({ cents }) => {
    const difference = Math.abs(cents - line.cents);
    const isRounded = difference <= MAX_ROUNDING_CENTS && cents % MAX_ROUNDING_CENTS === 0;
    return (
      cents > line.cents * MIN_CORRECTED_TOTAL_SHARE &&
      difference > 0 &&
      (isRounded || corrections.includes(difference))
    );
  });
}

function voteBySubtotalAndTax(lines: AmountLine[]): Vote<number>[] {
  const [subtotal] = selectCents(lines, ['subtotal']);
  if (subtotal === undefined) {
    return [];
  }
  const subtotalIndex = lines.findIndex(({ role }) => role === 'subtotal');
  const charges = selectCents(lines.slice(subtotalIndex), ['tax', 'surcharge']);
  let sum = subtotal;
  for (const charge of charges) {
    sum += charge;
    if (lines.some(({ cents }) => cents === sum)) {
      return [{ value: sum, weight: ARITHMETIC_WEIGHT }];
    }
  }
  return lines.some(isTotalLine) ? [] : [{ value: sum, weight: UNCONFIRMED_SUM_WEIGHT }];
}

function voteByCashAndChange(lines: AmountLine[]): Vote<number>[] {
  const [cash] = selectCents(lines, ['cash', 'payment']);
  const [change] = selectCents(lines, ['change']);
  return cash === undefined || change === undefined ? [] : [{ value: cash - change, weight: ARITHMETIC_WEIGHT }];
}

function voteByLargestAmount(lines: AmountLine[]): Vote<number>[] {
  const amounts = selectCents(lines, ['finalTotal', 'total', 'subtotal', 'item']);
  return [{ value: Math.max(0, ...amounts), weight: LARGEST_AMOUNT_WEIGHT }];
}

function selectCents(lines: AmountLine[], roles: LineRole[]): number[] {
  return lines.filter((line) => line.isFormatted && roles.includes(line.role)).map(({ cents }) => cents);
}
