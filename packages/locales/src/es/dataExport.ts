export const dataExport = {
  title: 'Exportar todo',
  summary: 'CSV, JSON',
  message: 'Llévate una copia de toda tu biblioteca, con cualquier plan. No incluye la papelera.',
  formats: {
    csv: { title: 'CSV', description: 'Una fila por guardado, para hojas de cálculo' },
    json: { title: 'JSON', description: 'Guardados, etiquetas, recordatorios y recibos' },
    zip: { title: 'ZIP', description: 'También tus fotos, grabaciones, archivos y artículos' },
  },
  preparing: 'Preparando tu archivo…',
  downloaded: '{{size}} descargados…',
};
