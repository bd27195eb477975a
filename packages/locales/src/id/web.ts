export const web = {
  openApp: 'Buka aplikasi',
  continueInApp: { title: 'Lanjutkan di Save Search', body: 'Tautan ini terbuka di aplikasi di ponselmu.' },
  notFound: {
    title: 'Halaman tidak ditemukan',
    body: 'Tautan ini salah ketik, atau pemiliknya berhenti membagikannya.',
  },
};
