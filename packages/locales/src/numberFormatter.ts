import { Duration } from 'luxon';
import { selectLocale } from './languageTags.ts';
import { getTranslator } from './translators.ts';

export interface NumberFormatter {
  /** "1,204" */
  formatNumber(value: number): string;
  /** 0.68 gives "68%". */
  formatPercent(fraction: number): string;
  /** "€18.40". `amount` is decimal text or a number of whole units; `currency` is an ISO 4217 code. */
  formatMoney(amount: string | number, currency: string): string;
  /** "18.40", for a column that shows the currency separately. */
  formatAmount(amount: string | number): string;
  /** "0:24" or "1:02:03" */
  formatDuration(seconds: number): string;
  /** "420 KB" or "8.4 MB" */
  formatFileSize(byteCount: number): string;
}

const SECONDS_PER_HOUR = 3600;
const KILOBYTE = 1024;
const MEGABYTE = KILOBYTE * 1024;
const GIGABYTE = MEGABYTE * 1024;

export function createNumberFormatter(languageTag: string): NumberFormatter {
  const t = getTranslator(selectLocale([languageTag]));
  const numberFormat = new Intl.NumberFormat(languageTag);
  const sizeFormat = new Intl.NumberFormat(languageTag, { maximumFractionDigits: 1 });
  const percentFormat = new Intl.NumberFormat(languageTag, { style: 'percent' });
  const amountFormat = new Intl.NumberFormat(languageTag, { minimumFractionDigits: 2, maximumFractionDigits: 2 });

  function formatDuration(seconds: number): string {
    const pattern = seconds >= SECONDS_PER_HOUR ? 'h:mm:ss' : 'm:ss';
    return Duration.fromObject({ seconds: Math.floor(seconds) }, { locale: languageTag }).toFormat(pattern);
  }

  function formatFileSize(byteCount: number): string {
    if (byteCount >= GIGABYTE) {
      return t('common.format.gigabytes', { size: sizeFormat.format(byteCount / GIGABYTE) });
    }
    if (byteCount >= MEGABYTE) {
      return t('common.format.megabytes', { size: sizeFormat.format(byteCount / MEGABYTE) });
    }
    return t('common.format.kilobytes', { size: sizeFormat.format(Math.ceil(byteCount / KILOBYTE)) });
  }

  return {
    formatDuration,
    formatFileSize,
    formatNumber: (value) => numberFormat.format(value),
    formatPercent: (fraction) => percentFormat.format(fraction),
    // A double keeps all 12 digits of an amount, and Hermes formats only numbers.
    formatMoney: (amount, currency) => Number(amount).toLocaleString(languageTag, { style: 'currency', currency }),
    formatAmount: (amount) => amountFormat.format(Number(amount)),
  };
}
