export const notifications = {
  reminder: { title: 'Rappel', message: '⏰ Rappel : {{text}}' },
  digest: {
    title: 'Ton récap quotidien',
    summary_one: 'Tu as enregistré {{count, number}} élément ces dernières 24 heures.',
    summary_many: 'Tu as enregistré {{count, number}} d’éléments ces dernières 24 heures.',
    summary_other: 'Tu as enregistré {{count, number}} éléments ces dernières 24 heures.',
    more_one: '…et {{count, number}} de plus',
    more_many: '…et {{count, number}} de plus',
    more_other: '…et {{count, number}} de plus',
    stopHint: 'Envoie /{{stop}} pour désactiver ce récap.',
  },
  monthlySummary: {
    title: 'Tes reçus pour {{month}}',
    summary_one: '{{count, number}} reçu, pour un total de {{totals}}.',
    summary_many: '{{count, number}} de reçus, pour un total de {{totals}}.',
    summary_other: '{{count, number}} reçus, pour un total de {{totals}}.',
  },
  lapse: {
    title: 'Ton offre Premium a pris fin',
    summary: 'Tout ce que tu as enregistré reste à toi. Les rappels et automatisations sont en pause.',
    cancelled_one: '{{count, number}} rappel prévu a été annulé.',
    cancelled_many: '{{count, number}} de rappels prévus ont été annulés.',
    cancelled_other: '{{count, number}} rappels prévus ont été annulés.',
    renew: 'Voir ton offre : {{url}}',
  },
};
