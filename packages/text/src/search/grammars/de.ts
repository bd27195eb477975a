import type { QueryGrammar } from './queryGrammar.ts';

/** Model-translated. */
export const de: QueryGrammar = {
  types: {
    link: 'links?|artikel|webseiten?|lesezeichen',
    photo: 'fotos?|bild|bilder',
    voice: 'sprachnachricht(en)?|sprachnotiz(en)?|sprachmemos?|aufnahmen?',
    document: 'dokumente?|datei(en)?',
    location: 'standorte?|orte?',
    text: 'notiz(en)?|texte',
  },
  receipts: { phrase: 'belege|kassenbons|quittungen', tagName: 'Beleg' },
  units: { day: 'tag(e|en)?', week: 'wochen?', month: 'monat(e|en|s)?', year: 'jahr(e|en|es)?' },
  months: 'januar, februar, märz, april, mai, juni, juli, august, september, oktober, november, dezember',
  weekdays: 'montag, dienstag, mittwoch, donnerstag, freitag, samstag, sonntag',
  counts: 'eine[mr]?, zwei, drei, vier, fünf, sechs, sieben, acht, neun, zehn',
  periods: {
    today: ['heute( morgen)?'],
    yesterday: ['gestern( abend)?'],
    currentUnit: ['diese[mnrs]? {unit}'],
    previousUnit: ['(de[mr] )?(letzte|vorige|vergangene)[mnrs]? {unit}'],
    recentUnits: ['(den |der |die )?(letzten?|vergangenen) {count} {unit}'],
    unitsAgo: ['vor {count} {unit}'],
    currentWeekend: ['diese[mns] wochenende'],
    previousWeekend: ['letzte[mns] wochenende'],
    currentWeekday: ['diese[mnr] {weekday}'],
    weekday: ['letzte[mnr] {weekday}'],
    previousMonth: ['letzte[mnr] {month}'],
    monthOfPreviousYear: ['{month} (letzte|vorige|vergangene)[ns] jahr(es)?'],
    calendarDate: ['{month} {year}', '(dem )?{day} {month}( {year})?'],
  },
  ranges: {
    during: '(von|vom|aus|im|in|am) {period}',
    since: '(seit|ab) {period}',
    after: 'nach {period}',
    before: 'vor {period}',
  },
  questionWords: 'was welche welcher welches wer wann wo wie warum wieviel',
  stopWords: `alle alles als am an auf aus bei das dem den der des die diese dieser dieses ein eine einem einen
    einer es finde für gespeichert habe hat ich im in ist mein meine meinem meinen mir mit oder sind
    suche über und viel vom von war zeig zeige zu zum zur`,
};
