export const drawer = {
  library: 'Pustaka',
  search: 'Cari',
  tags: 'Tag',
  reminders: 'Pengingat',
  automations: 'Otomatisasi',
  team: 'Tim',
  import: 'Impor',
  trash: 'Sampah',
  settings: 'Pengaturan',
  close: 'Tutup menu',
  plan: {
    free: 'Paket gratis',
    usage: '{{itemCount, number}} dari {{limit, number}} simpanan',
    unlimited: 'Simpan tanpa batas',
  },
};
