export const templates = {
  bodies: {
    reminder_due: '⏰ Ini pengingat yang kamu buat: {{text}}. Kamu bisa mengelola pengingat di aplikasi Save Search.',
    item_reminder_due: '⏰ Ini pengingat yang kamu buat: {{text}}. Buka {{url}} untuk melihat simpananmu.',
    daily_digest:
      'Ringkasan harianmu siap. Item yang kamu simpan dalam 24 jam terakhir: {{savedCount}}. Buka {{url}} untuk melihatnya.',
    monthly_summary:
      'Ini ringkasan strukmu untuk {{month}}. Jumlah struk: {{receiptCount}}. Total: {{amounts}}. Tabel lengkapnya ada di aplikasi Save Search.',
    premium_ended:
      'Paket Premium-mu berakhir, jadi pengingat dan otomatisasi dijeda. Pengingat terjadwal yang dibatalkan: {{reminderCount}}. Semua simpananmu tetap milikmu.',
  },
  stopDigestButton: 'Hentikan ringkasan',
};
