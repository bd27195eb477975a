export const reader = {
  appearance: 'Tamanho do texto e tema',
  fontSize: 'Tamanho do texto',
  fontSample: 'A',
  themes: { light: 'Claro', sepia: 'Sépia', dark: 'Escuro' },
  progress: 'Progresso da leitura',
  offline: 'Você está offline. Esta cópia está no seu celular.',
  listMarker: '{{number, number}}.',
  empty: { title: 'Nada para ler aqui', message: 'Não encontramos um artigo nesta página.' },
};
