export const reader = {
  appearance: 'Tamaño del texto y tema',
  fontSize: 'Tamaño del texto',
  fontSample: 'A',
  themes: { light: 'Claro', sepia: 'Sepia', dark: 'Oscuro' },
  progress: 'Progreso de lectura',
  offline: 'Sin conexión. Esta copia está en tu teléfono.',
  listMarker: '{{number, number}}.',
  empty: { title: 'Aquí no hay nada que leer', message: 'No encontramos un artículo en esta página.' },
};
