export const reader = {
  appearance: 'Ukuran teks dan tema',
  fontSize: 'Ukuran teks',
  fontSample: 'A',
  themes: { light: 'Terang', sepia: 'Sepia', dark: 'Gelap' },
  progress: 'Progres membaca',
  offline: 'Kamu offline. Salinan ini ada di ponselmu.',
  listMarker: '{{number, number}}.',
  empty: { title: 'Tidak ada bacaan di sini', message: 'Kami tidak menemukan artikel di halaman ini.' },
};
