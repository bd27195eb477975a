export const reader = {
  appearance: 'Dimensione del testo e tema',
  fontSize: 'Dimensione del testo',
  fontSample: 'A',
  themes: { light: 'Chiaro', sepia: 'Seppia', dark: 'Scuro' },
  progress: 'Avanzamento della lettura',
  offline: 'Sei offline. Questa copia è sul tuo telefono.',
  listMarker: '{{number, number}}.',
  empty: { title: 'Niente da leggere qui', message: 'Non abbiamo trovato un articolo in questa pagina.' },
};
