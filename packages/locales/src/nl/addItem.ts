export const addItem = {
  title: 'Toevoegen aan bibliotheek',
  field: 'Link of notitie',
  placeholder: 'Plak een link of schrijf een notitie',
  hint: 'Voeg #tags toe als je wilt. Wij taggen ook voor je.',
  paste: 'Plakken',
  saveNote: 'Notitie bewaren',
  saveLinks_one: 'Link bewaren',
  saveLinks_other: '{{count, number}} links bewaren',
  fileSources: { photos: 'Foto’s', camera: 'Camera', files: 'Bestand' },
  libraryFull: 'Je bibliotheek is vol',
  saved_one: 'Bewaard in je bibliotheek',
  saved_other: '{{count, number}} kaarten bewaard',
  errors: {
    fileTooLarge: '{{fileName}} is te groot (max. {{megabytes, number}} MB).',
    fileEmpty: '{{fileName}} is leeg.',
  },
};
