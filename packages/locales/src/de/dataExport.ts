export const dataExport = {
  title: 'Alles exportieren',
  summary: 'CSV, JSON',
  message: 'Hol dir eine Kopie deiner ganzen Bibliothek, in jedem Tarif. Der Papierkorb ist nicht dabei.',
  formats: {
    csv: { title: 'CSV', description: 'Eine Zeile pro Eintrag, für Tabellen' },
    json: { title: 'JSON', description: 'Einträge, Tags, Erinnerungen und Belege' },
    zip: { title: 'ZIP', description: 'Auch Fotos, Aufnahmen, Dateien und Artikel' },
  },
  preparing: 'Datei wird vorbereitet…',
  downloaded: '{{size}} geladen…',
};
