export const dataExport = {
  title: 'Esporta tutto',
  summary: 'CSV, JSON',
  message: 'Scarica una copia di tutta la libreria, con qualsiasi piano. Il cestino è escluso.',
  formats: {
    csv: { title: 'CSV', description: 'Una riga per elemento, per i fogli di calcolo' },
    json: { title: 'JSON', description: 'Elementi, tag, promemoria e ricevute' },
    zip: { title: 'ZIP', description: 'Anche foto, registrazioni, file e articoli' },
  },
  preparing: 'Preparazione del file…',
  downloaded: '{{size}} scaricati…',
};
