export const sync = {
  offline: 'Je bent offline. Je items zijn er nog.',
  offlineWithChanges_one: 'Je bent offline. {{count, number}} wijziging wordt later gesynchroniseerd.',
  offlineWithChanges_other: 'Je bent offline. {{count, number}} wijzigingen worden later gesynchroniseerd.',
  rejected: {
    summary_one: '{{count, number}} wijziging kon niet worden gesynchroniseerd.',
    summary_other: '{{count, number}} wijzigingen konden niet worden gesynchroniseerd.',
    review: 'Bekijken',
    title: 'Niet gesynchroniseerd',
    explanation: 'Deze wijzigingen blijven op deze telefoon tot je het opnieuw probeert of ze weggooit.',
    missingItem: 'Een verwijderde kaart',
    discard: 'Weggooien',
    discardTitle: 'Deze wijziging weggooien?',
    discardMessage: 'Ze staat alleen op deze telefoon en kan niet worden teruggehaald.',
    kinds: {
      create: 'Nieuw item',
      upload: 'Nieuwe upload',
      edit: 'Wijziging',
      retry: 'Nieuwe leespoging',
    },
  },
};
