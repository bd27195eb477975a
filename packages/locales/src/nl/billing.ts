export const billing = {
  offerTitle: 'Bewaar alles,\nvoor altijd',
  premiumTitle: 'Je hebt Premium',
  welcomeTitle: 'Welkom bij Premium',
  inactiveTitle: 'Premium is niet actief',
  benefits: {
    saves: { title: 'Onbeperkt bewaren', description: 'Geen limiet van {{limit, number}} items' },
    articles: { title: 'Blijvende kopieën van artikelen', description: 'Ook als de pagina verdwijnt' },
    reminders: { title: 'Herinneringen', description: 'In je eigen woorden, via WhatsApp' },
    receipts: { title: 'Bonnentabellen', description: 'Maandtotalen, klaar voor export' },
  },
  periods: {
    yearly: { name: 'Jaarlijks', price: '{{price}} per jaar', plan: 'Premium, per jaar betaald' },
    monthly: { name: 'Maandelijks', price: '{{price}} per maand', plan: 'Premium, per maand betaald' },
  },
  saving: 'Bespaar {{percent}}',
  checkout: 'Door naar betalen',
  footnote: 'Altijd opzegbaar. Je items blijven van jou.',
  unavailable: 'Upgraden kan niet op deze server. Alles van het gratis abonnement blijft werken.',
  pricesFailed: 'We konden de prijzen niet laden.',
  confirming: 'Je betaling controleren…',
  unconfirmed: 'We konden je betaling niet controleren. Als je hebt betaald, wordt je abonnement vanzelf bijgewerkt.',
  notCompleted: 'De betaling is niet afgerond, dus er is niets afgeschreven.',
  lapsed: 'Je Premium is op {{date}} afgelopen. Alles wat je hebt bewaard, blijft van jou.',
  paymentStatuses: {
    pending: 'Je betaling wordt verwerkt. Zodra die binnen is, verandert je abonnement.',
    declined:
      'Je betaling is niet gelukt, dus je abonnement blijft hetzelfde. Probeer het opnieuw of gebruik een andere kaart.',
    overdue: 'We konden je abonnement niet verlengen. Werk je betaalgegevens bij via Abonnement beheren.',
    suspended: 'Je abonnement is gepauzeerd. Je kunt het hervatten via Abonnement beheren.',
  },
  plan: { renews: 'Wordt verlengd op {{date}}', ends: 'Eindigt op {{date}}', unlimited: 'Geen einddatum' },
  manage: 'Abonnement beheren',
  manageFootnote: 'Wijzig je abonnement of kaart, bekijk facturen of zeg op.',
  returnPage: {
    title: 'Terug naar Save Search',
    message: 'Open de app om je abonnement te zien. Je kunt deze pagina sluiten.',
  },
};
