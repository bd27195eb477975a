export const billing = {
  offerTitle: 'Behalte alles,\nfür immer',
  premiumTitle: 'Du hast Premium',
  welcomeTitle: 'Willkommen bei Premium',
  inactiveTitle: 'Premium ist nicht aktiv',
  benefits: {
    saves: { title: 'Unbegrenzt speichern', description: 'Kein Limit von {{limit, number}} Einträgen' },
    articles: { title: 'Dauerhafte Artikelkopien', description: 'Noch da, wenn die Seite weg ist' },
    reminders: { title: 'Erinnerungen', description: 'In deinen Worten, per WhatsApp' },
    receipts: { title: 'Belegtabellen', description: 'Monatssummen, bereit zum Export' },
  },
  periods: {
    yearly: { name: 'Jährlich', price: '{{price}} pro Jahr', plan: 'Premium, jährlich abgerechnet' },
    monthly: { name: 'Monatlich', price: '{{price}} pro Monat', plan: 'Premium, monatlich abgerechnet' },
  },
  saving: 'Spare {{percent}}',
  checkout: 'Weiter zur Zahlung',
  footnote: 'Jederzeit kündbar. Deine Einträge bleiben dir.',
  unavailable: 'Auf diesem Server ist kein Upgrade möglich. Alles im Gratis-Tarif funktioniert weiter.',
  pricesFailed: 'Wir konnten die Preise nicht laden.',
  confirming: 'Zahlung wird geprüft…',
  unconfirmed: 'Wir konnten deine Zahlung nicht prüfen. Wenn du bezahlt hast, ändert sich dein Tarif von selbst.',
  notCompleted: 'Die Zahlung wurde nicht abgeschlossen, also wurde nichts abgebucht.',
  lapsed: 'Dein Premium-Tarif endete am {{date}}. Alles Gespeicherte gehört weiterhin dir.',
  paymentStatuses: {
    pending: 'Deine Zahlung wird bearbeitet. Sobald sie eingeht, ändert sich dein Tarif.',
    declined:
      'Deine Zahlung hat nicht geklappt, dein Tarif bleibt gleich. Versuch es noch mal oder nimm eine andere Karte.',
    overdue: 'Wir konnten dein Abo nicht verlängern. Aktualisiere deine Zahlungsdaten unter „Abo verwalten“.',
    suspended: 'Dein Abo ist pausiert. Unter „Abo verwalten“ kannst du es fortsetzen.',
  },
  plan: { renews: 'Verlängert sich am {{date}}', ends: 'Endet am {{date}}', unlimited: 'Unbefristet' },
  manage: 'Abo verwalten',
  manageFootnote: 'Tarif oder Karte ändern, Rechnungen ansehen oder kündigen.',
  returnPage: {
    title: 'Zurück zu Save Search',
    message: 'Deinen Tarif siehst du in der App. Du kannst diese Seite schließen.',
  },
};
