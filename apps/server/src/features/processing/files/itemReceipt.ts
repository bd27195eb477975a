import type { Receipt } from '../../../adapters/ai/aiService.ts';
import type { ItemRow } from '../../../database/tables/items.ts';
import type { StepContext } from '../step.ts';

type TextColumns = Partial<Pick<ItemRow, 'ocrText' | 'documentText' | 'ocrAlternateTexts'>>;

/** Reads the receipt fields from the stored text of a photo or PDF. Returns null for any other item. */
export function extractItemReceipt({ services, user, item }: StepContext): Receipt | null {
  const text = item.mimeType === 'application/pdf' ? item.documentText : item.ocrText;
  if (!text) {
    return null;
  }
  return services.ai.extractReceipt(
    { text, alternateTexts: item.ocrAlternateTexts, wordBoxes: item.wordBoxes },
    { locale: user.locale, timezone: user.timezone, now: item.createdAt },
  );
}

function formatTotal({ amount, currency }: Receipt, locale: string): string | null {
  const format = new Intl.NumberFormat(locale, { style: 'currency', currency, currencyDisplay: 'narrowSymbol' });
  return amount && format.format(Number(amount));
}

/** Returns "Merchant · total", or null unless the item with `textColumns` reads as a receipt. */
export function findReceiptTitle(context: StepContext, textColumns: TextColumns): string | null {
  const receipt = extractItemReceipt({ ...context, item: { ...context.item, ...textColumns } });
  if (!receipt?.isReceipt) {
    return null;
  }
  return [receipt.merchant, formatTotal(receipt, context.user.locale)].filter(Boolean).join(' · ') || null;
}
