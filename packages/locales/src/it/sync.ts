export const sync = {
  offline: 'Sei offline. I tuoi elementi sono ancora qui.',
  offlineWithChanges_one: 'Sei offline. {{count, number}} modifica si sincronizzerà più tardi.',
  offlineWithChanges_many: 'Sei offline. {{count, number}} di modifiche si sincronizzeranno più tardi.',
  offlineWithChanges_other: 'Sei offline. {{count, number}} modifiche si sincronizzeranno più tardi.',
  rejected: {
    summary_one: 'Impossibile sincronizzare {{count, number}} modifica.',
    summary_many: 'Impossibile sincronizzare {{count, number}} di modifiche.',
    summary_other: 'Impossibile sincronizzare {{count, number}} modifiche.',
    review: 'Verifica',
    title: 'Non sincronizzato',
    explanation: 'Queste modifiche restano sul telefono finché non riprovi o le scarti.',
    missingItem: 'Una scheda eliminata',
    discard: 'Scarta',
    discardTitle: 'Scartare questa modifica?',
    discardMessage: 'Esiste solo su questo telefono e non potrà essere recuperata.',
    kinds: {
      create: 'Nuovo elemento',
      upload: 'Nuovo caricamento',
      edit: 'Modifica',
      retry: 'Nuovo tentativo di lettura',
    },
  },
};
