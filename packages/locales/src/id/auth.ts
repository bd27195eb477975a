export const auth = {
  email: {
    subject: 'Masuk ke Save Search',
    body: 'Buka tautan ini di ponselmu untuk masuk.',
    button: 'Masuk',
    code: 'Membaca ini di perangkat lain? Masukkan kode ini di aplikasi:',
    footer: 'Tautan dan kode berlaku sekali, selama {{minutes}} menit. Kalau kamu tidak memintanya, abaikan email ini.',
  },
  page: {
    title: 'Selesaikan proses masuk',
    body: 'Buka Save Search di ponsel ini untuk ke pustakamu.',
    hint: 'Pakai komputer? Masukkan kode dari email ke aplikasi di ponselmu.',
  },
};
