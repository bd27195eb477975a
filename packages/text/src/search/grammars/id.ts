import type { QueryGrammar } from './queryGrammar.ts';

/** Model-translated. */
export const id: QueryGrammar = {
  types: {
    link: 'tautan|link|artikel|situs( web)?',
    photo: 'foto( foto)?|gambar',
    voice: '(pesan|catatan|rekaman) suara|rekaman|audio',
    document: 'dokumen|berkas',
    location: 'lokasi|tempat',
    text: 'catatan|teks',
  },
  receipts: { phrase: 'struk( struk)?', tagName: 'struk' },
  units: { day: 'hari', week: 'minggu|pekan', month: 'bulan', year: 'tahun' },
  months: `januari, februari, maret, april, mei, juni, juli, agustus, september, oktober, november, desember`,
  weekdays: 'senin, selasa, rabu, kamis, jumat, sabtu, hari minggu',
  counts: 'satu, dua, tiga, empat, lima, enam, tujuh, delapan, sembilan, sepuluh',
  periods: {
    today: ['hari ini', 'tadi pagi'],
    yesterday: ['kemarin', 'tadi malam'],
    currentUnit: ['{unit} ini'],
    previousUnit: ['(se)?{unit}( yang)? (lalu|kemarin)'],
    recentUnits: ['{count} {unit} terakhir', 'se{unit} terakhir'],
    unitsAgo: ['{count} {unit}( yang)? lalu'],
    currentWeekend: ['akhir pekan ini'],
    previousWeekend: ['akhir pekan lalu'],
    currentWeekday: ['(hari )?{weekday} ini'],
    weekday: ['(hari )?{weekday} (lalu|kemarin)', 'hari {weekday}'],
    previousMonth: ['(bulan )?{month} lalu'],
    monthOfPreviousYear: ['(bulan )?{month} tahun lalu'],
    calendarDate: ['bulan {month}', 'tahun {year}', '(bulan )?{month} {year}', '(tanggal )?{day} {month}( {year})?'],
  },
  ranges: {
    during: '(dari|pada|di|dalam|selama) {period}',
    since: 'sejak {period}',
    after: '(setelah|sesudah) {period}',
    before: 'sebelum {period}',
  },
  questionWords: 'apa apakah mana siapa kapan dimana bagaimana berapa mengapa kenapa',
  stopWords: `ada adalah aku atau cari dalam dan dari dengan di disimpan ini itu ke pada saya semua simpan
    tampilkan tentang untuk yang`,
};
