export const addItem = {
  title: 'Zur Bibliothek hinzufügen',
  field: 'Link oder Notiz',
  placeholder: 'Link einfügen oder Notiz schreiben',
  hint: 'Ergänze #Tags, wenn du magst. Wir taggen auch für dich.',
  paste: 'Einfügen',
  saveNote: 'Notiz speichern',
  saveLinks_one: 'Link speichern',
  saveLinks_other: '{{count, number}} Links speichern',
  fileSources: { photos: 'Fotos', camera: 'Kamera', files: 'Datei' },
  libraryFull: 'Deine Bibliothek ist voll',
  saved_one: 'In deiner Bibliothek gespeichert',
  saved_other: '{{count, number}} Karten gespeichert',
  errors: {
    fileTooLarge: '{{fileName}} ist zu groß (max. {{megabytes, number}} MB).',
    fileEmpty: '{{fileName}} ist leer.',
  },
};
