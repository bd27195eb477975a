export const trash = {
  retention: 'Kartu yang dihapus ada di sini selama {{days, number}} hari, lalu hilang permanen.',
  daysLeft_other: '{{count, number}} hari lagi',
  restore: 'Pulihkan',
  restoreNamed: 'Pulihkan {{title}}',
  restored: 'Kembali ke pustakamu',
  emptyTitle: 'Sampah kosong',
  emptyTrash: 'Kosongkan Sampah',
  confirmation: {
    title: 'Kosongkan Sampah?',
    message: 'Semua kartu di Sampah dihapus permanen, beserta foto dan file-nya. Ini tidak bisa dibatalkan.',
    confirm: 'Hapus permanen',
    rejectedRestore:
      'Kartu yang kamu pulihkan masih ada di Sampah. Ketuk Tinjau di Pustaka dulu untuk mencoba lagi atau membuang perubahan itu.',
  },
};
