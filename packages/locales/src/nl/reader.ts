export const reader = {
  appearance: 'Tekstgrootte en thema',
  fontSize: 'Tekstgrootte',
  fontSample: 'A',
  themes: { light: 'Licht', sepia: 'Sepia', dark: 'Donker' },
  progress: 'Leesvoortgang',
  offline: 'Je bent offline. Deze kopie staat op je telefoon.',
  listMarker: '{{number, number}}.',
  empty: { title: 'Hier valt niets te lezen', message: 'We vonden geen artikel op deze pagina.' },
};
