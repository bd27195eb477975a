import type { QueryGrammar } from './queryGrammar.ts';

/** Model-translated. */
export const it: QueryGrammar = {
  types: {
    link: 'link|articol[oi]|pagin[ae] web|segnalibri',
    photo: 'foto|fotografi[ae]|immagin[ei]',
    voice: '(not[ae] |messaggio? )?vocal[ei]|registrazion[ei]|audio',
    document: 'document[oi]|file',
    location: 'posizion[ei]|luogo|luoghi',
    text: 'not[ae]|appunti|testi',
  },
  receipts: { phrase: 'ricevute|scontrini', tagName: 'ricevuta' },
  units: { day: 'giorn[oi]', week: 'settiman[ae]', month: 'mes[ei]', year: 'ann[oi]' },
  months: `gennaio, febbraio, marzo, aprile, maggio, giugno, luglio, agosto, settembre, ottobre, novembre,
    dicembre`,
  weekdays: 'lunedì, martedì, mercoledì, giovedì, venerdì, sabato, domenica',
  counts: 'una?, due, tre, quattro, cinque, sei, sette, otto, nove, dieci',
  periods: {
    today: ['oggi', 'stamattina'],
    yesterday: ['ieri( sera)?'],
    currentUnit: ['quest[oa]? {unit}'],
    previousUnit: ['(il |la |l )?{unit} (scors|passat)[oa]', '(lo |la )?scors[oa] {unit}'],
    recentUnits: ['(gli |le |l )?ultim[oaie]( {count})? {unit}'],
    unitsAgo: ['{count} {unit} fa'],
    currentWeekend: ['questo (fine settimana|week ?end)'],
    previousWeekend: ['(lo )?scorso (fine settimana|week ?end)'],
    currentWeekday: ['quest[oa] {weekday}'],
    weekday: ['{weekday} scors[oa]'],
    previousMonth: ['{month} scorso', '(lo )?scorso {month}'],
    monthOfPreviousYear: ['{month} (dell anno scorso|dello scorso anno)'],
    calendarDate: ['{month}( del)? {year}', '(il )?{day} {month}( {year})?'],
  },
  ranges: {
    during: '(di|del|dell[aoe]?|degli|a|ad|in|nel|nell[aoe]?|negli) {period}',
    since: '(da|dal|dall[ao]?) {period}',
    after: 'dopo( il)? {period}',
    before: 'prima (di|del|dell[ao]?) {period}',
  },
  questionWords: 'che cosa quale quali qual chi quando dove come quanto quanti perché',
  stopWords: `a al alla cerca con da dal dei del dell della delle di e era gli ho i il in l la le lo mi mia mie
    miei mio mostra mostrami nel nella o per quel quella quello questa questo salvato sono su sul sulla
    tutte tutti tutto un una uno`,
};
