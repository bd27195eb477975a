// Rows are comma-separated phrases, grouped by language in the order en, es, pt, fr, de, it, nl, id, hi, ar.

export const DOCUMENT_TITLES = [
  'receipt, invoice, bill no, cash bill, cash memo, cash sale, cash sales, guest check',
  'recibo, factura, boleta, comprobante',
  'fatura, cupom fiscal, nota fiscal, comprovante',
  'facture, reçu, ticket de caisse',
  'rechnung, quittung, beleg, kassenbon, kassenbeleg, kundenbeleg, rechnungsnummer',
  'scontrino, ricevuta, fattura, documento commerciale',
  'kassabon, factuur, kwitantie, factuurnummer',
  'struk, faktur, kuitansi, kwitansi',
  'रसीद, बिल, चालान',
  'فاتورة, الفاتورة, إيصال',
];

/** Words that a point of sale prints around the amounts. */
export const CHECKOUT_WORDS = [
  'thank you, thanks, cashier, server, table, guests, order, check, terminal, transaction, qty, dine in, take out, customer copy',
  'gracias, cajero, caja, mesa, camarero',
  'obrigado, obrigada, caixa, operador, volte sempre',
  'merci, caisse, serveur, ticket',
  'danke, vielen dank, kasse, tisch, bediente',
  'grazie, arrivederci, cassa, tavolo',
  'bedankt, tot ziens, kassa, tafel',
  'terima kasih, kasir, meja',
  'धन्यवाद',
  'شكرا, الكاشير',
];

/** Titles of documents that list prices and totals although nothing was bought. */
export const NON_RECEIPT_TITLES = [
  'agreement, contract, quotation, quote, estimate, budget, price list, payslip, bank statement, shopping cart, your cart',
  'contrato, presupuesto, cotización, lista de precios',
  'orçamento, tabela de preços',
  'contrat, devis',
  'vertrag, mietvertrag, kaufvertrag, kostenvoranschlag, preisliste, speisekarte',
  'contratto, preventivo, listino',
  'overeenkomst, huurovereenkomst, offerte, prijslijst',
  'perjanjian, kontrak, penawaran, daftar harga',
  'अनुबंध',
  'عقد, عرض سعر',
];

export const DATE_LABELS = [
  'date, dated, issued, paid on, fecha, data, datum, rechnungsdatum, factuurdatum, tanggal, tgl, दिनांक, तारीख, التاريخ, تاريخ',
];

/** Labels of dates other than that of the purchase. */
export const OTHER_DATE_LABELS = [
  'due, expires, expiry, exp, valid, until, before, return by, period, delivery',
  'vencimiento, válido, hasta',
  'vencimento, validade',
  'échéance, valable',
  'fällig, gültig, bis, lieferdatum',
  'scadenza, entro',
  'vervaldatum, geldig',
  'jatuh tempo, berlaku',
  'देय तिथि',
  'الاستحقاق',
];
