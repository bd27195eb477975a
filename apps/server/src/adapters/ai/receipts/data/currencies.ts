interface CurrencySign {
  /** Comma-separated signs, as printed beside an amount. */
  signs: string;
  /** The currencies that use the signs. The first applies unless the region has one of the others. */
  currencies: [string, ...string[]];
}

export const CURRENCY_SIGNS: CurrencySign[] = [
  {
    signs: '$',
    currencies: ['USD', 'CAD', 'AUD', 'NZD', 'SGD', 'HKD', 'TWD', 'MXN', 'ARS', 'CLP', 'COP', 'UYU'],
  },
  { signs: 'us$', currencies: ['USD'] },
  { signs: 'c$, ca$', currencies: ['CAD'] },
  { signs: 'a$, au$', currencies: ['AUD'] },
  { signs: 'nz$', currencies: ['NZD'] },
  { signs: 's$, sg$', currencies: ['SGD'] },
  { signs: 'hk$', currencies: ['HKD'] },
  { signs: 'nt$', currencies: ['TWD'] },
  { signs: 'mx$', currencies: ['MXN'] },
  { signs: 'r$', currencies: ['BRL'] },
  { signs: '€, euro, euros', currencies: ['EUR'] },
  { signs: '£', currencies: ['GBP', 'EGP'] },
  { signs: '¥', currencies: ['JPY', 'CNY'] },
  { signs: '₹, रु, रुपये', currencies: ['INR'] },
  { signs: 'rs', currencies: ['INR', 'PKR', 'LKR', 'NPR'] },
  { signs: 'rp', currencies: ['IDR'] },
  { signs: 'rm', currencies: ['MYR'] },
  { signs: '₩', currencies: ['KRW'] },
  { signs: '฿', currencies: ['THB'] },
  { signs: '₫', currencies: ['VND'] },
  { signs: '₱', currencies: ['PHP'] },
  { signs: '₺', currencies: ['TRY'] },
  { signs: '₦', currencies: ['NGN'] },
  { signs: 'zł', currencies: ['PLN'] },
  { signs: 'kr', currencies: ['SEK', 'NOK', 'DKK', 'ISK'] },
  { signs: 'ر.س, ريال', currencies: ['SAR', 'QAR', 'OMR', 'YER'] },
  { signs: 'د.إ, درهم, dhs', currencies: ['AED', 'MAD'] },
  { signs: 'ج.م, جنيه', currencies: ['EGP', 'SDG'] },
];

/** The ISO 4217 codes that are read as printed. Codes that are also words, such as ALL, TRY and PEN, are left out. */
export const CURRENCY_CODES =
  'USD EUR GBP CHF CAD AUD NZD SGD HKD JPY CNY KRW INR PKR IDR MYR THB VND PHP BRL MXN ARS CLP COP SEK NOK DKK PLN CZK HUF ZAR NGN KES SAR AED QAR EGP BHD JOD KWD LYD OMR TND'.split(
    ' ',
  );

/** The countries of `EURO_WORD_CURRENCIES` use these too. */
export const SHARED_EURO_WORDS = 'mwst, ust, gmbh, tva, ttc, nif';

/** Tax identifiers, legal forms and country names, which locate a receipt that prints no currency sign. */
export const REGION_WORDS_BY_CURRENCY: Record<string, string> = {
  EUR: `${SHARED_EURO_WORDS}, siret, btw, kvk, cif, partita iva, p.iva, deutschland, españa, nederland`,
  BRL: 'cnpj, icms, nfc-e, cupom fiscal',
  MXN: 'rfc, s.a. de c.v',
  ARS: 'c.u.i.t',
  INR: 'gstin, cgst, sgst, fssai, pvt ltd',
  IDR: 'npwp, ppn, indonesia',
  MYR: 'sdn bhd, berhad, malaysia, ringgit',
  SGD: 'pte ltd, uen',
  AUD: 'abn',
  CAD: 'hst, tvq',
  AED: 'uae, united arab emirates',
};

/** Currencies of countries that share the region words of the euro, such as `MwSt`, `TVA` and `NIF`. */
export const EURO_WORD_CURRENCIES = ['AOA', 'CHF', 'DZD', 'MAD', 'TND', 'XAF', 'XOF'];

/** Currencies with three fraction digits, in which `12.500` is twelve and a half. */
export const THREE_DECIMAL_CURRENCIES = ['BHD', 'JOD', 'KWD', 'LYD', 'OMR', 'TND'];

/** Currencies of countries that write `1 250`. Elsewhere, `Total 2 450` has an item count before the amount. */
export const SPACE_GROUPED_CURRENCIES = ['CHF', 'CZK', 'EUR', 'HUF', 'NOK', 'PLN', 'SEK', 'XAF', 'XOF', 'ZAR'];

/** The countries that write the month before the day. */
export const MONTH_FIRST_COUNTRIES = ['US', 'AS', 'GU', 'MP', 'PR', 'VI', 'CA', 'PH'];

/** Idaho is left out, because `Terminal ID 12345` is no address. */
export const US_STATE_CODES =
  'AK AL AR AZ CA CO CT DC DE FL GA HI IA IL IN KS KY LA MA MD ME MI MN MO MS MT NC ND NE NH NJ NM NV NY OH OK OR PA RI SC SD TN TX UT VA VT WA WI WV WY'.split(
    ' ',
  );
