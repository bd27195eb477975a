import { createNumberFormatter } from '@save-search/locales';
import type { Receipt } from '../../../adapters/ai/aiService.ts';
import type { ItemRow } from '../../../database/tables/items.ts';
import { getRegionalLocale } from '../../../regionalLocale.ts';
import type { StepContext } from '../step.ts';

type TextColumns = Partial<Pick<ItemRow, 'ocrText' | 'documentText' | 'ocrAlternateTexts' | 'pageCount'>>;

/** Reads the stored text of a photo or PDF. Any other item gets empty fields and its owner's currency. */
export function extractItemReceipt({ services, user, item }: StepContext): Receipt {
  const text = (item.mimeType === 'application/pdf' ? item.documentText : item.ocrText) ?? '';
  // The alternate texts of a longer PDF are those of single pages.
  const alternateTexts = (item.pageCount ?? 1) === 1 ? item.ocrAlternateTexts : [];
  return services.ai.extractReceipt(
    { text, alternateTexts },
    { locale: user.locale, timezone: user.timezone, now: item.createdAt },
  );
}

/** Returns "Merchant · total", or null unless the item with `textColumns` reads as a receipt. */
export function findReceiptTitle(context: StepContext, textColumns: TextColumns): string | null {
  const item = { ...context.item, ...textColumns };
  const { isReceipt, merchant, amount, currency } = extractItemReceipt({ ...context, item });
  if (!isReceipt) {
    return null;
  }
  const total = amount && createNumberFormatter(getRegionalLocale(context.user)).formatMoney(amount, currency);
  return [merchant, total].filter(Boolean).join(' · ') || null;
}
