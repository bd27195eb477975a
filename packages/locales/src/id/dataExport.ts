export const dataExport = {
  title: 'Ekspor semua',
  summary: 'CSV, JSON',
  message: 'Ambil salinan seluruh pustakamu, di paket apa pun. Sampah tidak disertakan.',
  formats: {
    csv: { title: 'CSV', description: 'Satu baris per simpanan, untuk spreadsheet' },
    json: { title: 'JSON', description: 'Simpanan, tag, pengingat, dan struk' },
    zip: { title: 'ZIP', description: 'Termasuk foto, rekaman, file, dan artikel' },
  },
  preparing: 'Menyiapkan file…',
  downloaded: '{{size}} terunduh…',
};
