export const chat = {
  commands: {
    find: 'cari',
    undo: 'batal',
    help: 'bantuan',
    stop: 'berhenti',
  },
  help: `*Kirim atau teruskan apa saja untuk menyimpannya*
Tautan, foto, pesan suara, dokumen, tempat, dan ide. Tanda ✅ berarti sudah ada di pustakamu.

*Atur*
Tambahkan #tag ke pesan apa pun.
Balas pesan yang tersimpan untuk menambah catatan atau #tag.

*Perintah*
? rendang atau /{{find}} rendang – cari di pustakamu
ingatkan saya Jumat jam 5 sore untuk telepon Ani – buat pengingat, bisa juga sebagai balasan pesan tersimpan (Premium)
/{{undo}} – pindahkan simpanan terakhir ke Sampah
/{{stop}} – matikan ringkasan harian
/{{help}} – tampilkan pesan ini`,
  linked:
    'Chat ini sekarang terhubung ke {{email}}. Kirim atau teruskan tautan, foto, pesan suara, dokumen, tempat, atau ide untuk menyimpannya. Kirim /{{help}} untuk melihat fitur lainnya.',
  alreadySaved: 'Kamu sudah menyimpan ini pada {{date}}.',
  someAlreadySaved: 'Sebagian tautan ini sudah ada di pustakamu, yang pertama sejak {{date}}.',
  quotaWarning:
    'Kamu sudah memakai {{itemCount}} dari {{limit}} simpanan gratis. Upgrade untuk simpan tanpa batas: {{url}}',
  digestStopped: 'Ringkasan harianmu dimatikan. Nyalakan lagi di Pengaturan aplikasi.',
  problems: {
    unlinked: 'Hubungkan nomor ini di aplikasi dulu.',
    invalidCode: 'Kode itu salah atau kedaluwarsa. Minta kode baru di aplikasi, lalu kirim ke sini.',
    tooManyCodes: 'Terlalu banyak kode salah. Tunggu {{minutes}} menit, lalu minta kode baru di aplikasi.',
    itemLimit: 'Tidak disimpan: pustaka gratismu penuh ({{limit}} item). Upgrade untuk terus menyimpan: {{url}}',
    itemLimitPartial:
      'Hanya sebagian yang disimpan: pustaka gratismu penuh ({{limit}} item). Upgrade untuk terus menyimpan: {{url}}',
    fileTooLarge: 'File terlalu besar (maks. {{megabytes}} MB).',
    noteTooLong: 'Tidak disimpan: catatan maksimal {{limit, number}} karakter.',
    downloadFailed: 'Tidak disimpan: file ini gagal diunduh dari WhatsApp. Kirim lagi, ya.',
    unexpected: 'Ada masalah dengan pesan ini. Kirim lagi, ya.',
    unsupported:
      'Pesan jenis ini tidak bisa disimpan. Kirim tautan, foto, video, pesan suara, dokumen, tempat, kontak, atau teks.',
  },
  undo: {
    done: '“{{title}}” dipindahkan ke Sampah. Kamu bisa memulihkannya di aplikasi.',
    doneMany_other: '{{count}} item dipindahkan ke Sampah. Kamu bisa memulihkannya di aplikasi.',
    nothing: 'Tidak ada yang dibatalkan: pesan terakhirmu tidak menambah apa pun ke pustaka.',
  },
  search: {
    usage: 'Tambahkan yang kamu cari, seperti ini: ? resep rendang',
    tooLong: 'Pencarian maksimal {{limit}} karakter.',
    noResults: 'Tidak ada hasil untuk “{{query}}”. Coba kurangi atau ganti katanya.',
    results_other: '{{count, number}} hasil untuk “{{query}}”. Pilih untuk menerimanya di sini.',
    bestResults:
      '{{shownCount}} terbaik dari {{total, number}} hasil untuk “{{query}}”. Pilih satu untuk menerimanya di sini.',
    relatedResults: 'Tidak ada hasil persis untuk “{{query}}”, tapi ini sepertinya terkait.',
    button: 'Lihat hasil',
    rowDescription: '{{date}} · {{detail}}',
  },
  selection: {
    missing: 'Item itu sudah tidak ada di pustakamu.',
    openInApp: 'WhatsApp tidak bisa mengirim “{{title}}” di sini. Buka di aplikasi: {{url}}',
  },
};
