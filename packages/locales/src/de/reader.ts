export const reader = {
  appearance: 'Textgröße und Design',
  fontSize: 'Textgröße',
  fontSample: 'A',
  themes: { light: 'Hell', sepia: 'Sepia', dark: 'Dunkel' },
  progress: 'Lesefortschritt',
  offline: 'Du bist offline. Diese Kopie liegt auf deinem Handy.',
  listMarker: '{{number, number}}.',
  empty: { title: 'Hier gibt es nichts zu lesen', message: 'Wir haben auf dieser Seite keinen Artikel gefunden.' },
};
