export const sync = {
  offline: 'Du bist offline. Deine Einträge sind noch da.',
  offlineWithChanges_one: 'Du bist offline. {{count, number}} Änderung wird später synchronisiert.',
  offlineWithChanges_other: 'Du bist offline. {{count, number}} Änderungen werden später synchronisiert.',
  rejected: {
    summary_one: '{{count, number}} Änderung ließ sich nicht synchronisieren.',
    summary_other: '{{count, number}} Änderungen ließen sich nicht synchronisieren.',
    review: 'Prüfen',
    title: 'Nicht synchronisiert',
    explanation: 'Diese Änderungen bleiben auf dem Handy, bis du sie wiederholst oder verwirfst.',
    missingItem: 'Eine gelöschte Karte',
    discard: 'Verwerfen',
    discardTitle: 'Diese Änderung verwerfen?',
    discardMessage: 'Sie ist nur auf diesem Handy gespeichert und lässt sich nicht wiederherstellen.',
    kinds: {
      create: 'Neuer Eintrag',
      upload: 'Neuer Upload',
      edit: 'Änderung',
      retry: 'Neuer Leseversuch',
    },
  },
};
