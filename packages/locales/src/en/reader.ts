export const reader = {
  appearance: 'Text size and theme',
  fontSize: 'Text size',
  fontSample: 'A',
  themes: {
    light: 'Light',
    sepia: 'Sepia',
    dark: 'Dark',
  },
  progress: 'Reading progress',
  offline: "You're offline. This copy is on your phone.",
  listMarker: '{{number, number}}.',
  empty: {
    title: 'Nothing to read here',
    message: "We didn't find an article on this page.",
  },
};
