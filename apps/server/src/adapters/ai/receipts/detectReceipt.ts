import { type AmountLine, isTotalLine, type LineRole } from './amountLines.ts';
import { CHECKOUT_WORDS, DOCUMENT_TITLES, NON_RECEIPT_TITLES } from './data/documentWords.ts';
import { compilePhrases, countWords, type Reading } from './receiptText.ts';

const TITLE_LINE_COUNT = 3;
/** A line with this many words is a sentence. */
const SENTENCE_WORD_COUNT = 9;
/** Small print makes up a part of an invoice, but nearly all of an article or a contract. */
const MAX_SENTENCE_LINE_SHARE = 0.5;
const MIN_SIGNAL_COUNT_WITH_TOTAL = 2;
/** OCR can miss the total's label, which is often bold or double-width. */
const MIN_SIGNAL_COUNT_WITHOUT_TOTAL = 5;
const MIN_PRICED_LINE_COUNT = 2;

const CURRENCY_SIGN = /\p{Sc}/u;
const DOCUMENT_TITLE = compilePhrases(DOCUMENT_TITLES);
const NON_RECEIPT_TITLE = compilePhrases(NON_RECEIPT_TITLES);
const CHECKOUT_WORD = compilePhrases(CHECKOUT_WORDS);

interface ReceiptEvidence {
  /** The best reading. */
  reading: Reading;
  /** The amount lines of every reading. */
  amountLines: AmountLine[][];
  date: string | null;
}

/** Prices alone make no receipt: it takes a total and further signs of a purchase, in a text that is not prose. */
export function detectReceipt({ reading, amountLines, date }: ReceiptEvidence): boolean {
  if (isProse(reading) || hasNonReceiptTitle(reading)) {
    return false;
  }

  const allLines = amountLines.flat();
  const accountingSignals = [
    hasRole(allLines, ['subtotal']),
    hasRole(allLines, ['tax']),
    hasRole(allLines, ['cash', 'payment']),
    hasRole(allLines, ['change']),
  ];
  const signalCount = [
    ...accountingSignals,
    containsPhrase(reading, DOCUMENT_TITLE),
    containsPhrase(reading, CHECKOUT_WORD),
    amountLines.some(hasPriceList),
    containsPhrase(reading, CURRENCY_SIGN),
    date !== null,
  ].filter(Boolean).length;

  if (allLines.some(isTotalLine)) {
    return signalCount >= MIN_SIGNAL_COUNT_WITH_TOTAL;
  }
  return accountingSignals.includes(true) && signalCount >= MIN_SIGNAL_COUNT_WITHOUT_TOTAL;
}

function isProse(reading: Reading): boolean {
  const sentences = reading.filter(({ normalized }) => countWords(normalized) >= SENTENCE_WORD_COUNT);
  return sentences.length > reading.length * MAX_SENTENCE_LINE_SHARE;
}

function hasNonReceiptTitle(reading: Reading): boolean {
  const titleLines = reading.slice(0, TITLE_LINE_COUNT);
  return containsPhrase(titleLines, NON_RECEIPT_TITLE) && !containsPhrase(titleLines, DOCUMENT_TITLE);
}

function hasPriceList(lines: AmountLine[]): boolean {
  return lines.filter((line) => line.isFormatted).length >= MIN_PRICED_LINE_COUNT;
}

function hasRole(lines: AmountLine[], roles: LineRole[]): boolean {
  return lines.some((line) => roles.includes(line.role));
}

function containsPhrase(reading: Reading, pattern: RegExp): boolean {
  return reading.some(({ normalized }) => pattern.test(normalized));
}
