export const dataExport = {
  title: 'Export everything',
  summary: 'CSV, JSON',
  message: 'Take a copy of your whole library, on any plan. Trash is left out.',
  formats: {
    csv: { title: 'CSV', description: 'One row per save, for spreadsheets' },
    json: { title: 'JSON', description: 'Saves, tags, reminders and receipts' },
    zip: { title: 'ZIP', description: 'Also your photos, recordings, files and articles' },
  },
  preparing: 'Preparing your file…',
  downloaded: '{{size}} downloaded…',
};
