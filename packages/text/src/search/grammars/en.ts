import type { QueryGrammar } from './queryGrammar.ts';

export const en: QueryGrammar = {
  types: {
    link: 'links?|articles?|web ?pages?|web ?sites?|bookmarks?|urls?',
    photo: 'photos?|pictures?|pics?|images?',
    voice: 'voice ?(notes?|memos?|messages?)|(voice |audio )?recordings?|audio( notes?| messages?)?',
    document: 'documents?|docs?|pdfs?|files?',
    location: 'locations?|places?',
    text: '(text )?notes?|texts|thoughts',
  },
  receipts: { phrase: 'receipts', tagName: 'receipt' },
  units: { day: 'days?', week: 'weeks?', month: 'months?', year: 'years?' },
  months: `january|jan, february|feb, march|mar, april|apr, may, june|jun, july|jul, august|aug,
    september|sept?, october|oct, november|nov, december|dec`,
  weekdays: 'monday, tuesday, wednesday, thursday, friday, saturday, sunday',
  counts: 'one|a, two|a couple of, three, four, five, six, seven, eight, nine, ten',
  periods: {
    today: ['today( s)?', 'this (morning|afternoon|evening)'],
    yesterday: ['yesterday( s)?', 'last night'],
    currentUnit: ['this {unit}( s)?'],
    previousUnit: ['(last|previous) {unit}( s)?'],
    recentUnits: ['(the )?(last|past) {count} {unit}', '(the last|the past|past) {unit}'],
    unitsAgo: ['{count} {unit} ago'],
    currentWeekend: ['this weekend'],
    previousWeekend: ['last weekend'],
    currentWeekday: ['this {weekday}'],
    weekday: ['last {weekday}'],
    previousMonth: ['last {month}'],
    monthOfPreviousYear: ['{month}( of)? last year'],
    calendarDate: [
      'this {month}',
      '{month}( of)? {year}',
      '{day}(st|nd|rd|th)?( of)? {month}( {year})?',
      '{month} {day}(st|nd|rd|th)?( {year})?',
    ],
  },
  ranges: {
    during: '(from|in|on|during|of) {period}',
    since: 'since {period}',
    after: 'after {period}',
    before: 'before {period}',
  },
  questionWords: 'what which who whom whose when where why how',
  stopWords: `a about all also am an and any anything are as at be been by can could did do does everything find
    for from had has have he her his i if in into is it its many me much my of on or our please s save
    saved sent she should show some something stuff t than that the their them there these they thing
    things this those to was we were will with would you your`,
};
