// Rows are comma-separated phrases, grouped by language.

export const LEGAL_FORMS = [
  'ltd, limited, llc, llp, inc, corp, corporation, plc, pty, pvt, pte, sdn bhd, sdn, bhd, s/b, berhad',
  's.l, s.l.u, sl, slu, s.a, ltda, lda, eireli',
  'sarl, s.a.r.l, sas, eurl',
  'gmbh, ohg, e.k',
  'srl, s.r.l, s.p.a, snc',
  'b.v, bv, n.v, v.o.f',
  'pt, tbk',
  'लिमिटेड',
  'شركة, مؤسسة, ذ.م.م',
];

export const BUSINESS_TYPES = [
  'restaurant, cafe, coffee, bar, grill, kitchen, diner, pub, tavern, bistro, deli, bakery, market, supermarket, mart, store, stores, shop, pharmacy, hotel, hardware, books, trading, enterprise, company',
  'restaurante, cafetería, supermercado, mercado, farmacia, panadería, tienda, taberna',
  'padaria, loja, lanchonete, drogaria',
  'boulangerie, brasserie, pharmacie, supermarché, librairie',
  'apotheke, bäckerei, markt, supermarkt, gasthaus, metzgerei, tankstelle',
  'ristorante, trattoria, osteria, pizzeria, supermercato, caffè',
  'apotheek, bakkerij, slagerij, winkel',
  'toko, warung, restoran, kedai, apotek, rumah makan',
  'स्टोर, भंडार, रेस्टोरेंट, होटल',
  'مطعم, مقهى, صيدلية, متجر, أسواق',
];

/** Phrases that the merchant's name follows. */
export const MERCHANT_PREFIXES = [
  'welcome to, receipt from, invoice from, sold by, for shopping at, for dining at, for visiting, for choosing',
  'bienvenido a, bienvenidos a, vendido por',
  'bem vindo ao',
  'bienvenue chez, vendu par',
  'willkommen bei, verkauft von, einkauf bei',
  'benvenuti da, venduto da',
  'welkom bij, verkocht door',
  'selamat datang di',
];

export const STREET_WORDS = [
  'street, road, rd, avenue, ave, blvd, boulevard, highway, hwy, lane, drive, suite, floor',
  'calle, carrer, paseo, avenida, avda',
  'rua',
  'rue',
  'straße, strasse, str',
  'via, viale, piazza',
  'straat',
  'jalan, jln, jl',
  'मार्ग, रोड',
  'شارع, طريق',
];

/** Words of a header's contact, registration and greeting lines. */
export const CONTACT_WORDS = [
  'tel, phone, fax, email, www, http, https, welcome, customer, page, copy, duplicate, reg no, co no, company no',
  'teléfono, cif, nif, cliente, bienvenido',
  'cnpj, cpf',
  'siret, client, bienvenue',
  'telefon, kunde, willkommen',
  'kvk, klant, welkom',
  'telp, npwp',
  'फोन',
  'هاتف',
];

/** Phrases that the customer's name follows. */
export const CUSTOMER_LABELS = [
  'bill to, billed to, ship to, sold to, invoice to, facturar a, destinatário, facturé à, rechnungsadresse, factuuradres, kepada',
];
