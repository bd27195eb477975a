export const notifications = {
  reminder: { title: 'Erinnerung', message: '⏰ Erinnerung: {{text}}' },
  digest: {
    title: 'Dein Tagesrückblick',
    summary_one: 'Du hast in den letzten 24 Stunden {{count, number}} Eintrag gespeichert.',
    summary_other: 'Du hast in den letzten 24 Stunden {{count, number}} Einträge gespeichert.',
    more_one: '… und {{count, number}} weiterer',
    more_other: '… und {{count, number}} weitere',
    stopHint: 'Mit /{{stop}} schaltest du diesen Rückblick aus.',
  },
  monthlySummary: {
    title: 'Deine Belege für {{month}}',
    summary_one: '{{count, number}} Beleg über insgesamt {{totals}}.',
    summary_other: '{{count, number}} Belege über insgesamt {{totals}}.',
  },
  lapse: {
    title: 'Dein Premium-Tarif ist abgelaufen',
    summary: 'Alles Gespeicherte gehört weiterhin dir. Erinnerungen und Automationen sind pausiert.',
    cancelled_one: '{{count, number}} geplante Erinnerung wurde abgesagt.',
    cancelled_other: '{{count, number}} geplante Erinnerungen wurden abgesagt.',
    renew: 'Dein Tarif: {{url}}',
  },
};
