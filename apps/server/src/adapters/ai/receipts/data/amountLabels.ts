// Each list has one comma-separated row per language: en, es, pt, fr, de, it, nl, id, hi, ar.

/** Labels that only the final amount has. */
export const FINAL_TOTAL_LABELS = [
  'grand total, total due, amount due, amt due, balance due, total payable, amount payable, to pay, rounded total, total rounded, total after rounding, final total, order total, total charged, amount charged',
  'total a pagar, a pagar, importe total, total factura',
  'valor total, valor a pagar',
  'total ttc, montant ttc, à payer, montant total',
  'zu zahlen, gesamtbetrag, gesamtsumme, rechnungsbetrag, endbetrag, endsumme, zahlbetrag',
  'totale complessivo, da pagare, totale documento, totale fattura',
  'te betalen, totaalbedrag, eindtotaal',
  'total bayar, total belanja, total tagihan, total pembayaran',
  'कुल राशि, कुल योग, देय राशि, कुल देय',
  'المجموع الكلي, المبلغ الإجمالي, المبلغ المستحق, الإجمالي النهائي',
];

export const TOTAL_LABELS = [
  'total, ttl, net amount, net amt, bill amount',
  'importe',
  'montante',
  'montant',
  'summe, gesamt, betrag',
  'totale, importo',
  'totaal, bedrag',
  'jumlah',
  'कुल, योग',
  'المجموع, الإجمالي, إجمالي, مجموع',
];

export const SUBTOTAL_LABELS = [
  'sub total, sub ttl, excl, excluding, exclusive, before tax, taxable',
  'base imponible, sin iva',
  'sem iva',
  'sous total, ht, hors taxe',
  'zwischensumme, netto, nettobetrag',
  'sub totale, imponibile',
  'sub totaal',
  'harga jual, dpp',
  'उप योग',
  'المجموع الفرعي, قبل الضريبة, غير شامل',
];

export const TAX_LABELS = [
  'tax, taxes, vat, gst, hst, pst, sst, cgst, sgst, igst',
  'iva, impuesto, impuestos',
  'imposto, impostos, tributos, icms',
  'tva, taxe',
  'mwst, ust, steuer, mehrwertsteuer, umsatzsteuer',
  'imposta',
  'btw',
  'pajak, ppn, pb1',
  'जीएसटी, टैक्स',
  'ضريبة, الضريبة',
];

/** Between a total label and a tax label, these mark a total: `Total incl. VAT`. */
export const INCLUSION_WORDS = [
  'inc, incl, including, inclusive, included, with, after',
  'con, incluido, incluidos',
  'com',
  'comprise, incluse',
  'inkl, inklusive',
  'inclusa, compresa',
  'inclusief',
  'termasuk',
  'सहित',
  'شامل',
];

export const SURCHARGE_LABELS = [
  'tip, gratuity, service charge, service fee, shipping, delivery fee',
  'propina, envío',
  'gorjeta, taxa de serviço, frete',
  'pourboire, livraison',
  'trinkgeld, versand',
  'mancia, coperto, servizio',
  'fooi, verzendkosten',
  'biaya layanan, ongkir',
  'सेवा शुल्क',
  'رسوم الخدمة',
];

/** Lines that may say "total" without holding the amount paid: discounts, rounding differences and counts. */
export const ADJUSTMENT_LABELS = [
  'discount, discounts, disc, saving, savings, saved, rounding, points, total qty, total quantity, total item, total items',
  'descuento, ahorro, redondeo, total artículos',
  'desconto, descontos, total de itens',
  'remise, réduction, total articles',
  'rabatt, ersparnis, gespart',
  'sconto, arrotondamento',
  'korting, voordeel, afronding',
  'diskon, hemat, pembulatan',
  'छूट, बचत',
  'خصم, الخصم',
];

export const CASH_LABELS = [
  'cash, tendered, tender, received',
  'efectivo, entregado',
  'dinheiro, numerário',
  'espèces',
  'bargeld, barzahlung, gegeben, bar eur',
  'contanti, contante',
  'contant',
  'tunai',
  'नकद',
  'نقدا, نقدي',
];

export const PAYMENT_LABELS = [
  'paid, payment, card, credit, debit, visa, master card, amex, maestro, paypal, upi',
  'tarjeta, pagado',
  'cartão, pago, pix, multibanco, débito, crédito',
  'carte bancaire, carte bleue, cb, paiement',
  'karte, kartenzahlung, girocard, bezahlt',
  'pagamento, pagato, bancomat',
  'pinnen, pin, betaald, betaling',
  'bayar, dibayar, kartu, qris',
  'भुगतान, कार्ड',
  'بطاقة, مدى, المدفوع',
];

export const CHANGE_LABELS = [
  'change',
  'cambio, vuelto',
  'troco',
  'rendu, monnaie',
  'rückgeld, zurück, wechselgeld',
  'resto',
  'wisselgeld, terug',
  'kembali, kembalian',
  'वापसी',
  'الباقي, المتبقي',
];

export const REFUND_LABELS = [
  'refund, refunded',
  'devolución',
  'estorno, devolução',
  'remboursement, remboursé',
  'erstattung, gutschrift',
  'rimborso',
  'terugbetaling',
  'pengembalian dana',
  'रिफंड',
  'استرداد',
];

/** Words that people use when they talk about a total, and that no label has. */
export const CONVERSATION_WORDS = [
  'was, we, me, my, our, owe, came to, comes to, about',
  'fue, fueron, debes',
  'foi, deu, ficou',
  'était, dois',
  'war, waren, ich',
  'era, devi',
  'ik',
  'tadi, aku, kamu',
  'था, थी',
  'كان',
];
