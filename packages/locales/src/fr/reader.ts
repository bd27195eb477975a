export const reader = {
  appearance: 'Taille du texte et thème',
  fontSize: 'Taille du texte',
  fontSample: 'A',
  themes: { light: 'Clair', sepia: 'Sépia', dark: 'Sombre' },
  progress: 'Progression de la lecture',
  offline: 'Hors ligne. Cette copie est sur ton téléphone.',
  listMarker: '{{number, number}}.',
  empty: { title: 'Rien à lire ici', message: 'On n’a pas trouvé d’article sur cette page.' },
};
