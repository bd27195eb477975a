import { TAX_LABELS, TOTAL_LABELS } from './data/amountLabels.ts';
import { CHECKOUT_WORDS, DATE_LABELS, DOCUMENT_TITLES } from './data/documentWords.ts';
import { BUSINESS_TYPES, LEGAL_FORMS, MERCHANT_PREFIXES, NON_NAME_WORDS } from './data/merchantWords.ts';
import { compilePhrases, type Reading } from './receiptText.ts';
import { tallyVotes } from './votes.ts';

const HEADER_LINE_COUNT = 8;
const NAME_HINT = compilePhrases([...LEGAL_FORMS, ...BUSINESS_TYPES, ...MERCHANT_PREFIXES]);
const NON_NAME_WORD = compilePhrases([
  ...NON_NAME_WORDS,
  ...DOCUMENT_TITLES,
  ...CHECKOUT_WORDS,
  ...DATE_LABELS,
  ...TAX_LABELS,
  ...TOTAL_LABELS,
]);

export function findMerchant(readings: Reading[]): string | null {
  const votes = readings.flatMap((reading) =>
    reading
      .slice(0, HEADER_LINE_COUNT)
      .filter(({ normalized }) => /[\p{L}\p{M}]{3}/u.test(normalized) && !NON_NAME_WORD.test(normalized))
      .map((line, index) => ({
        value: line.original,
        weight: 1 / (index + 1) + (NAME_HINT.test(line.normalized) ? 0.4 : 0),
      })),
  );
  return tallyVotes(votes)[0]?.value ?? null;
}
