export const addItem = {
  title: 'Add to library',
  field: 'Link or note',
  placeholder: 'Paste a link or write a note',
  hint: 'Add #tags if you like. We tag it for you too.',
  paste: 'Paste',
  saveNote: 'Save note',
  saveLinks_one: 'Save link',
  saveLinks_other: 'Save {{count, number}} links',
  fileSources: {
    photos: 'Photos',
    camera: 'Camera',
    files: 'File',
  },
  libraryFull: 'Your library is full',
  saved_one: 'Saved to your library',
  saved_other: '{{count, number}} cards saved',
  errors: {
    fileTooLarge: '{{fileName}} is too large (max {{megabytes, number}} MB).',
    fileEmpty: '{{fileName}} is empty.',
  },
};
