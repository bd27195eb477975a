import type { QueryGrammar } from './queryGrammar.ts';

/** Model-translated. */
export const fr: QueryGrammar = {
  types: {
    link: 'liens?|articles?|(pages?|sites?) web|favoris',
    photo: 'photos?|images?',
    voice: 'notes? vocales?|(messages? |mémos? )?(vocal|vocaux)|enregistrements?|audios?',
    document: 'documents?|fichiers?',
    location: 'lieux?|endroits?|positions?',
    text: 'notes?|textes',
  },
  receipts: { phrase: 'reçus|tickets de caisse', tagName: 'reçu' },
  units: { day: 'jours?', week: 'semaines?', month: 'mois', year: 'ans?|années?' },
  months: `janvier, février, mars, avril, mai, juin, juillet, août, septembre, octobre, novembre, décembre`,
  weekdays: 'lundi, mardi, mercredi, jeudi, vendredi, samedi, dimanche',
  counts: 'une?, deux, trois, quatre, cinq, six, sept, huit, neuf, dix',
  periods: {
    today: ['aujourd hui', 'ce matin'],
    yesterday: ['hier( soir)?'],
    currentUnit: ['(ce|cette) {unit}( ci)?'],
    previousUnit: ['(le |la |l )?{unit} (dernier|dernière|passée?)'],
    recentUnits: ['(les |ces )?{count} (derniers|dernières) {unit}'],
    unitsAgo: ['il y a {count} {unit}'],
    currentWeekend: ['ce week ?end'],
    previousWeekend: ['(le )?week ?end dernier'],
    currentWeekday: ['ce {weekday}'],
    weekday: ['{weekday} dernier'],
    previousMonth: ['{month} dernier'],
    monthOfPreviousYear: ['{month} de l (année dernière|an dernier)'],
    calendarDate: ['{month} {year}', '(le )?{day}(er)? {month}( {year})?'],
  },
  ranges: {
    during: '(de|du|des|d|en|pendant) {period}',
    since: 'depuis {period}',
    after: 'après {period}',
    before: 'avant {period}',
  },
  questionWords: 'quel quelle quels quelles qui quoi quand où comment combien pourquoi',
  stopWords: `a ai au aux avec c ce ces cet cette cherche d dans de des du en enregistré enregistrés est et était
    il j je l la le les ma mes moi mon montre par pour qu que se sont sur tous tout toutes un une y`,
};
