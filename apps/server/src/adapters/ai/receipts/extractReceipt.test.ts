import type { ParseContext } from '@save-search/text';
import fc from 'fast-check';
import { MIN_UNFLAGGED_CONFIDENCE } from '../../../features/receipts/tableRows.ts';
import { extractReceipt } from './extractReceipt.ts';

const CONTEXT: ParseContext = { locale: 'en', timezone: 'America/New_York', now: new Date('2026-10-15T12:00:00Z') };

function extractFromText(text: string, context: Partial<ParseContext> = {}) {
  return extractReceipt({ text, alternateTexts: [] }, { ...CONTEXT, ...context });
}

function extractFromPasses(text: string, ...alternateTexts: string[]) {
  return extractReceipt({ text, alternateTexts }, CONTEXT);
}

describe('a receipt in each language', () => {
  it.each([
    ['Corner Bakery', 'March 4, 2026\nSubtotal 17.00\nTax 1.40\nTotal $18.40', '18.40', 'USD'],
    ['Panadería Sol', '4 de marzo de 2026\nIVA 10% 1,20\nTotal a pagar 13,20 €', '13.20', 'EUR'],
    ['Padaria Lua', '04/03/2026\nValor total R$ 1.234,50\nDinheiro 1.300,00\nTroco 65,50', '1234.50', 'BRL'],
    ['Librairie du Pont', '4 mars 2026\nTotal HT 1 000,00\nTVA 200,00\nTotal TTC 1 200,00 €', '1200.00', 'EUR'],
    ['Bäckerei Müller', '04.03.26 09:15\nSumme EUR 7,35\nGegeben 10,00\nRückgeld 2,65', '7.35', 'EUR'],
    ['Trattoria Luna', '04-03-2026\nTotale complessivo 42,00 €\ndi cui IVA 3,82', '42.00', 'EUR'],
    ['Bakkerij De Molen', '4 mrt 2026\nTe betalen € 9,95\nBTW 9% 0,82', '9.95', 'EUR'],
    ['Warung Sari', '4 Maret 2026\nTotal Rp 45.000\nTunai 50.000\nKembali 5.000', '45000.00', 'IDR'],
    ['शर्मा किराना स्टोर', 'दिनांक 4 मार्च 2026\nकुल राशि ₹1,23,456.00\nधन्यवाद', '123456.00', 'INR'],
    ['مطعم الواحة', 'التاريخ ٢٠٢٦/٠٣/٠٤\nالضريبة ١٥٫٠٠\nالإجمالي ١١٥٫٠٠ ر.س', '115.00', 'SAR'],
  ])('reads %s', (merchant, body, amount, currency) => {
    expect(extractFromText(`${merchant}\n${body}`)).toMatchObject({
      isReceipt: true,
      merchant,
      date: '2026-03-04',
      amount,
      currency,
    });
  });
});

describe('amount', () => {
  it.each([
    ['the cash tendered', 'Total 18.40\nCash 50.00\nChange 31.60'],
    ['the total before rounding', 'Total 18.42\nRounding -0.02\nTotal 18.40'],
    ['the total before a tip', 'Total 15.40\nTip 3.00\nTotal 18.40'],
    ['the total before a discount', 'Total 20.40\nDiscount 2.00\nTotal 18.40'],
    ['the total without a named tip', 'Total 15.40\nTip 3.00\nTotal with tip 18.40'],
    ['the total without a named discount', 'Total 20.40\nDiscount 2.00\nTotal after discount 18.40'],
    ['total savings', 'Total 18.40\nTotal savings 25.00'],
    ['savings with a card', 'Total 18.40\nTotal savings with card 5.00'],
    ['a total with a suggested tip', 'Total 18.40\nTotal with 20% tip 22.08'],
    ['the total before two charges', 'Total after discount 15.00\nShipping 2.00\nTax 1.40\nTotal 18.40'],
    ['an item count', 'Total items 30\nTotal 18.40'],
    ['the sum row of a tax table', 'Total incl. VAT 18.40\nTotal 17.20 1.20'],
    ['the tax on the same line', 'Lunch 14.40\nCoffee 4.00\nTotal £18.40 (incl. VAT £3.07)'],
    ['a tip suggestion', 'Total 18.40\nSuggested tip\n20% 3.68'],
    ['the time on the same line', 'Total 18.40 04.03.2026 12:30'],
  ])('is not %s', (_name, text) => {
    expect(extractFromText(text).amount).toBe('18.40');
  });

  it.each([
    ['on the line after its label', 'Amount due\n$18.40\nDeposit 99.00'],
    ['with OCR errors', 'T0TA1 18. 40\nDeposit 99.00'],
    ['from subtotal and tax if its line is illegible', 'Subtotal 17.00\nTax 1.40'],
    ['from cash and change if its line is illegible', 'Cash 20.00\nChange 1.60'],
  ])('is read %s', (_name, text) => {
    expect(extractFromText(text).amount).toBe('18.40');
  });

  it.each([
    ['Total €240 for 2 nights', { amount: '240.00', currency: 'EUR' }],
    ['Bill No 4521 Total 450', { amount: '450.00' }],
    ['Amount due INV-2041 $450.00', { amount: '450.00' }],
    ['Total 3 118.40 €', { amount: '118.40' }],
    ['Total $.99', { amount: '0.99' }],
  ])('is the price in %j', (text, expected) => {
    expect(extractFromText(text)).toMatchObject(expected);
  });

  it('can be a whole number', () => {
    expect(extractFromText('Tea 2 40\nTotal Rs. 450').amount).toBe('450.00');
  });

  it.each([
    ['Total TTC 1 250 €', '1250.00'],
    ['Total 12 500 kr', '12500.00'],
    ['Total 1 234.50 CHF', '1234.50'],
    ['Total 3 450.00 INR', '450.00'],
  ])('reads the space in %j as in its country', (text, expectedAmount) => {
    expect(extractFromText(text).amount).toBe(expectedAmount);
  });

  it('has three fraction digits in Kuwait', () => {
    expect(extractFromText('Total 12.500', { timezone: 'Asia/Kuwait' }).amount).toBe('12.50');
  });

  it('has three fraction digits beside the code KWD', () => {
    expect(extractFromText('Total 12.340 KWD')).toMatchObject({ amount: '12.34', currency: 'KWD' });
  });

  it('follows the majority of the passes', () => {
    expect(extractFromPasses('Total 13.40', 'Total 18.40', 'Total 18.40').amount).toBe('18.40');
  });

  it('is found at the end of a long invoice', () => {
    expect(extractFromText(`${'Call to a mobile number 0.01\n'.repeat(1840)}Total 18.40`).amount).toBe('18.40');
  });
});

describe('a refund', () => {
  it.each([
    'Total -5.00 EUR',
    'Summe 5,00-',
    'Summe 5,00- EUR',
    'Total -R$ 45,00',
    'Total -Rp45.000',
    'Total CHF-45.00',
    'Total ($18.40)',
    'Total refund $18.40',
    'Shirt -20.00\nSubtotal -20.00\nVisa -20.00',
  ])('has no amount for %j', (line) => {
    expect(extractFromText(line)).toMatchObject({ amount: null, confidence: 0 });
  });
});

describe('confidence', () => {
  it.each(['Total 18.40', 'Total - 18.40', 'Total----18.40'])('is high if the only total is %j', (line) => {
    expect(extractFromText(`Bread 4.00\n${line}`).confidence).toBeGreaterThanOrEqual(MIN_UNFLAGGED_CONFIDENCE);
  });

  it.each([
    ['two passes disagree', 'Total 13.40', ['Total 18.40']],
    ['the arithmetic contradicts the total', 'Total 13.40\nCash 20.00\nChange 1.60', []],
    ['no amount is labelled', 'Bread 4.00\nCheese 9.00', []],
  ])('is low if %s', (_name, text, alternateTexts) => {
    expect(extractFromPasses(text, ...alternateTexts).confidence).toBeLessThan(MIN_UNFLAGGED_CONFIDENCE);
  });
});

describe('date', () => {
  it.each([
    ['03/04/2026', 'America/New_York', '2026-03-04'],
    ['03/04/2026', 'Europe/London', '2026-04-03'],
    ['03/04/2026\nTotal $9.00', 'America/Guayaquil', '2026-04-03'],
    ['03/04/2026\nTotal 9,00 €', 'America/New_York', '2026-04-03'],
    ['25/04/2026', 'America/New_York', '2026-04-25'],
    ['12/03/2026', 'America/New_York', '2026-03-12'],
    ['Due date 2026-04-03\nInvoice date 2026-03-04', 'UTC', '2026-03-04'],
    ["Mar04'26 08:15PM", 'UTC', '2026-03-04'],
    ['14 Mar 26 12.30', 'UTC', '2026-03-14'],
    ['31/02/2026', 'UTC', null],
  ])('reads %j in %s as %s', (text, timezone, expectedDate) => {
    expect(extractFromText(text, { timezone }).date).toBe(expectedDate);
  });
});

describe('currency', () => {
  it.each([
    ['Total 9.00', 'Asia/Calcutta', 'INR'],
    ['Total $9.00', 'Australia/Sydney', 'AUD'],
    ['Total $9.00', 'Europe/Berlin', 'USD'],
    ['Austin, TX 78701\nTotal $9.00', 'America/Toronto', 'USD'],
    ['Plan $9.00\nTotal $9.00 USD', 'America/Toronto', 'USD'],
    ['Total HK$180.00', 'Europe/London', 'HKD'],
    ['Total S$9.00', 'Europe/London', 'SGD'],
    ['Total US$9.00', 'Asia/Singapore', 'USD'],
    ['Amount due 450 SEK', 'America/New_York', 'SEK'],
    ['00179 Roma (RM)\nTotale 42,00', 'Europe/Rome', 'EUR'],
    ['Rm 204\nTotal 142.00', 'America/New_York', 'USD'],
    ['Total 18.40\nMWST 2.6% 0.47', 'Europe/Zurich', 'CHF'],
    ['Price (RM)\nTotal 9.00', 'America/New_York', 'MYR'],
    ['Berlin Deutschland\nSumme 18,40', 'Europe/Zurich', 'EUR'],
    ['Total\nRM 450', 'America/New_York', 'MYR'],
    ['75011 Paris\nTotal 9,00', 'America/New_York', 'EUR'],
    ['Brussels sprouts 9.00', 'America/New_York', 'USD'],
  ])('reads %j in %s as %s', (text, timezone, expectedCurrency) => {
    expect(extractFromText(text, { timezone }).currency).toBe(expectedCurrency);
  });

  it('follows the language in a time zone without a country', () => {
    expect(extractFromText('Total 45.000', { timezone: 'UTC', locale: 'id' }).currency).toBe('IDR');
  });
});

describe('merchant', () => {
  it.each([
    ['TAX INVOICE\nNorthwind Ltd (123456-X)\n12 Mill Road', 'Northwind Ltd'],
    ['*** Welcome to Corner Market! ***', 'Corner Market'],
    ['Harper\n& Sons\n12 Mill St', 'Harper & Sons'],
    ['Mill Street Bakery\n12 Market Street', 'Mill Street Bakery'],
    ['The Coffee Shop\nLatte 4.00', 'The Coffee Shop'],
    ['COFFEE SHOP\nLatte 4.00', 'COFFEE SHOP'],
    ['12 Mill St\nTotal 4.00\nThank you for shopping at Northwind', 'Northwind'],
    ['12 Mill St\nSpringfield\nTotal 4.00', null],
    ['Avenue of the\nAmericas, 7\nMaria\nTotal 4.00', null],
    ['Invoice\nBill to\nAda Lovelace', null],
  ])('reads %j as %s', (text, expectedMerchant) => {
    expect(extractFromText(text).merchant).toBe(expectedMerchant);
  });
});

describe('isReceipt', () => {
  it.each([
    ['an empty text', ''],
    ['a menu', 'Trattoria Luna\nSoup $6.50\nLasagne $14.00\nTiramisu $7.00\nAll prices include tax\nThank you'],
    [
      'an article',
      'Prices rise again\nMarch 4, 2026\nThe total on an average grocery receipt rose to $84.20 in the last month.\nShoppers who paid by card spent $91.10, of which $6.30 went to sales tax.',
    ],
    ['a chat', 'Sam 18:02\nthe total was $46.40\nthanks, so 23.20 each\n18:05\nI paid 20.00 in cash'],
    ['a contract', 'Rental agreement\nDated 4 March 2026\nRent $900.00\nTax $90.00\nTotal $990.00'],
    [
      'a nutrition label',
      'Nutrition Facts\nTotal Fat 8g\nTotal Carbohydrate 37g\nSalt 0.45\nBest before 04/03/2026\nThank you',
    ],
    ['a workout summary', 'Morning run\nMarch 4, 2026\nTotal distance 10.25 km\nAverage pace 5.30'],
  ])('is false for %s', (_name, text) => {
    expect(extractFromText(text).isReceipt).toBe(false);
  });

  it.each([
    ['an invoice', 'Northwind Ltd\nInvoice 1042\nDate of issue March 4, 2026\nAmount due $90.00'],
    ['a card slip', 'Corner Market\n03/04/2026 12:30\nVisa 18.40\nTotal 18.40'],
    ['a short till receipt', 'Corner Bakery\nBread 4.00\nCake 14.40\nTOTAL $18.40'],
  ])('is true for %s', (_name, text) => {
    expect(extractFromText(text).isReceipt).toBe(true);
  });
});

describe('properties', () => {
  const parameters = { seed: 20261015, numRuns: 200 };

  it('reads a total in the number format of any supported region', () => {
    const regions = fc.constantFrom('en-US', 'en-IN', 'de-DE', 'de-CH', 'fr-FR', 'pt-BR', 'id-ID', 'ar-EG');
    const property = fc.property(fc.integer({ min: 1, max: 999_999_999 }), regions, (cents, region) => {
      const printedAmount = new Intl.NumberFormat(region, { minimumFractionDigits: 2 }).format(cents / 100);

      expect(extractFromText(`Total ${printedAmount}`).amount).toBe((cents / 100).toFixed(2));
    });

    fc.assert(property, parameters);
  });

  it('returns well-formed fields for any text', () => {
    const fragments = fc.oneof(
      fc.constantFrom(
        'Total ',
        'Cash ',
        'Change ',
        'Tax ',
        'Subtotal ',
        'March ',
        '\n',
        '.',
        ',',
        '/',
        '€',
        '\0',
        '\ud800',
      ),
      fc.nat().map(String),
      fc.nat(99).map(String),
      fc.string({ unit: 'binary' }),
    );
    const property = fc.property(fc.array(fragments, { size: 'medium' }), (parts) => {
      const { amount, date, currency, confidence } = extractFromText(parts.join(''));

      expect(String(amount)).toMatch(/^(?:null|(?!0\.00)\d{1,10}\.\d\d)$/);
      expect(String(date)).toMatch(/^(?:null|20\d\d-\d\d-\d\d)$/);
      expect(currency).toMatch(/^[A-Z]{3}$/);
      expect(confidence).toBeGreaterThanOrEqual(0);
      expect(confidence).toBeLessThanOrEqual(1);
    });

    fc.assert(property, parameters);
  });
});
