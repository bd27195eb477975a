export const sync = {
  offline: 'Hors ligne. Tes éléments sont toujours là.',
  offlineWithChanges_one: 'Hors ligne. {{count, number}} modification sera synchronisée plus tard.',
  offlineWithChanges_many: 'Hors ligne. {{count, number}} de modifications seront synchronisées plus tard.',
  offlineWithChanges_other: 'Hors ligne. {{count, number}} modifications seront synchronisées plus tard.',
  rejected: {
    summary_one: 'Impossible de synchroniser {{count, number}} modification.',
    summary_many: 'Impossible de synchroniser {{count, number}} de modifications.',
    summary_other: 'Impossible de synchroniser {{count, number}} modifications.',
    review: 'Vérifier',
    title: 'Non synchronisé',
    explanation: 'Ces modifications restent sur ce téléphone jusqu’à ce que tu réessaies ou les abandonnes.',
    missingItem: 'Une fiche supprimée',
    discard: 'Abandonner',
    discardTitle: 'Abandonner cette modification ?',
    discardMessage: 'Elle n’existe que sur ce téléphone et ne pourra pas être récupérée.',
    kinds: {
      create: 'Nouvel élément',
      upload: 'Nouvel envoi',
      edit: 'Modification',
      retry: 'Nouvel essai de lecture',
    },
  },
};
