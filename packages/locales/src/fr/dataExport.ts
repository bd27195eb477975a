export const dataExport = {
  title: 'Tout exporter',
  summary: 'CSV, JSON',
  message: 'Récupère une copie de toute ta bibliothèque, quelle que soit ton offre. La corbeille est exclue.',
  formats: {
    csv: { title: 'CSV', description: 'Une ligne par élément, pour les tableurs' },
    json: { title: 'JSON', description: 'Éléments, tags, rappels et reçus' },
    zip: { title: 'ZIP', description: 'Avec tes photos, audios, fichiers et articles' },
  },
  preparing: 'Préparation du fichier…',
  downloaded: '{{size}} téléchargés…',
};
