export const dataExport = {
  title: 'Exportar tudo',
  summary: 'CSV, JSON',
  message: 'Leve uma cópia de toda a sua biblioteca, em qualquer plano. A lixeira fica de fora.',
  formats: {
    csv: { title: 'CSV', description: 'Uma linha por item, para planilhas' },
    json: { title: 'JSON', description: 'Itens, tags, lembretes e recibos' },
    zip: { title: 'ZIP', description: 'Inclui fotos, gravações, arquivos e artigos' },
  },
  preparing: 'Preparando seu arquivo…',
  downloaded: '{{size}} baixados…',
};
