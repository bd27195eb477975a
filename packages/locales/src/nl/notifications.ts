export const notifications = {
  reminder: { title: 'Herinnering', message: '⏰ Herinnering: {{text}}' },
  digest: {
    title: 'Je dagoverzicht',
    summary_one: 'Je hebt de afgelopen 24 uur {{count, number}} item bewaard.',
    summary_other: 'Je hebt de afgelopen 24 uur {{count, number}} items bewaard.',
    more_one: '…en nog {{count, number}}',
    more_other: '…en nog {{count, number}}',
    stopHint: 'Stuur /{{stop}} om dit overzicht uit te zetten.',
  },
  monthlySummary: {
    title: 'Je bonnen van {{month}}',
    summary_one: '{{count, number}} bon, in totaal {{totals}}.',
    summary_other: '{{count, number}} bonnen, in totaal {{totals}}.',
  },
  lapse: {
    title: 'Je Premium is afgelopen',
    summary: 'Alles wat je hebt bewaard, blijft van jou. Herinneringen en automatiseringen zijn gepauzeerd.',
    cancelled_one: '{{count, number}} geplande herinnering is geannuleerd.',
    cancelled_other: '{{count, number}} geplande herinneringen zijn geannuleerd.',
    renew: 'Bekijk je abonnement: {{url}}',
  },
};
