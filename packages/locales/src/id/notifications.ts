export const notifications = {
  reminder: { title: 'Pengingat', message: '⏰ Pengingat: {{text}}' },
  digest: {
    title: 'Ringkasan harianmu',
    summary_other: 'Kamu menyimpan {{count, number}} item dalam 24 jam terakhir.',
    more_other: '…dan {{count, number}} lainnya',
    stopHint: 'Kirim /{{stop}} untuk mematikan ringkasan ini.',
  },
  monthlySummary: {
    title: 'Strukmu untuk {{month}}',
    summary_other: '{{count, number}} struk, dengan total {{totals}}.',
  },
  lapse: {
    title: 'Paket Premium-mu berakhir',
    summary: 'Semua simpananmu tetap milikmu. Pengingat dan otomatisasi dijeda.',
    cancelled_other: '{{count, number}} pengingat terjadwal dibatalkan.',
    renew: 'Lihat paketmu: {{url}}',
  },
};
