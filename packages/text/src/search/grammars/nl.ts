import type { QueryGrammar } from './queryGrammar.ts';

/** Model-translated. */
export const nl: QueryGrammar = {
  types: {
    link: 'links?|artikel(en|s)?|websites?|bladwijzers',
    photo: 'foto( ?s)?|afbeelding(en)?',
    voice: 'spraakbericht(en)?|spraakmemo( ?s)?|opnames?',
    document: 'document(en)?|bestand(en)?',
    location: 'locaties?|plek(ken)?|plaatsen',
    text: 'notities?|teksten',
  },
  receipts: { phrase: '(kassa)?bonnen|bonnetjes', tagName: 'bon' },
  units: { day: 'dag(en)?', week: 'week|weken', month: 'maand(en)?', year: 'jaar|jaren' },
  months: `januari, februari, maart, april, mei, juni, juli, augustus, september, oktober, november, december`,
  weekdays: 'maandag, dinsdag, woensdag, donderdag, vrijdag, zaterdag, zondag',
  counts: 'een, twee, drie, vier, vijf, zes, zeven, acht, negen, tien',
  periods: {
    today: ['vandaag', 'vanochtend'],
    yesterday: ['gisteren', 'gisteravond'],
    currentUnit: ['(deze|dit) {unit}'],
    previousUnit: ['vorige? {unit}'],
    recentUnits: ['(de |het )?(afgelopen|laatste)( {count})? {unit}'],
    unitsAgo: ['{count} {unit} geleden'],
    currentWeekend: ['dit weekend'],
    previousWeekend: ['(vorig|afgelopen) weekend'],
    currentWeekday: ['deze {weekday}'],
    weekday: ['(afgelopen|vorige) {weekday}'],
    previousMonth: ['afgelopen {month}'],
    monthOfPreviousYear: ['{month}( van)? vorig jaar'],
    calendarDate: ['{month} {year}', '{day} {month}( {year})?'],
  },
  ranges: {
    during: '(van|uit|in|op) {period}',
    since: '(sinds|vanaf) {period}',
    after: 'na {period}',
    before: 'van voor {period}',
  },
  questionWords: 'wat welk welke wie wanneer waar hoe hoeveel waarom',
  stopWords: `aan al alle alles bewaard bij dat de deze die dit een en er heb het ik in is me met mij mijn naar of
    om op opgeslagen over te toon uit van voor was zijn zoek`,
};
