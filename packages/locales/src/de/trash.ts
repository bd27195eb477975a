export const trash = {
  retention: 'Gelöschte Karten bleiben {{days, number}} Tage hier und sind dann endgültig weg.',
  daysLeft_one: 'Noch {{count, number}} Tag',
  daysLeft_other: 'Noch {{count, number}} Tage',
  restore: 'Zurückholen',
  restoreNamed: '{{title}} zurückholen',
  restored: 'Wieder in deiner Bibliothek',
  emptyTitle: 'Der Papierkorb ist leer',
  emptyTrash: 'Papierkorb leeren',
  confirmation: {
    title: 'Papierkorb leeren?',
    message:
      'Alle Karten im Papierkorb werden samt Fotos und Dateien endgültig gelöscht. Das lässt sich nicht rückgängig machen.',
    confirm: 'Endgültig löschen',
    rejectedRestore:
      'Eine wiederhergestellte Karte liegt noch im Papierkorb. Tippe zuerst in der Bibliothek auf Prüfen, um die Änderung zu wiederholen oder zu verwerfen.',
  },
};
