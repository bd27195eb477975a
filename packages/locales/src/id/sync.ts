export const sync = {
  offline: 'Kamu offline. Simpananmu masih di sini.',
  offlineWithChanges_other: 'Kamu offline. {{count, number}} perubahan disinkronkan nanti.',
  rejected: {
    summary_other: '{{count, number}} perubahan gagal disinkronkan.',
    review: 'Tinjau',
    title: 'Belum sinkron',
    explanation: 'Perubahan ini tetap di ponsel sampai kamu mencoba lagi atau membuangnya.',
    missingItem: 'Kartu yang dihapus',
    discard: 'Buang',
    discardTitle: 'Buang perubahan ini?',
    discardMessage: 'Perubahan ini hanya ada di ponsel ini dan tidak bisa dipulihkan.',
    kinds: {
      create: 'Simpanan baru',
      upload: 'Unggahan baru',
      edit: 'Perubahan',
      retry: 'Coba baca ulang',
    },
  },
};
