export const addItem = {
  title: 'Tambah ke pustaka',
  field: 'Tautan atau catatan',
  placeholder: 'Tempel tautan atau tulis catatan',
  hint: 'Tambahkan #tag kalau mau. Kami juga memberi tag untukmu.',
  paste: 'Tempel',
  saveNote: 'Simpan catatan',
  saveLinks_other: 'Simpan {{count, number}} tautan',
  fileSources: { photos: 'Foto', camera: 'Kamera', files: 'File' },
  libraryFull: 'Pustakamu penuh',
  saved_other: '{{count, number}} kartu disimpan',
  errors: {
    fileTooLarge: '{{fileName}} terlalu besar (maks. {{megabytes, number}} MB).',
    fileEmpty: '{{fileName}} kosong.',
  },
};
