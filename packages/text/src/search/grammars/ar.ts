import type { QueryGrammar } from './queryGrammar.ts';

/** Model-translated. */
export const ar: QueryGrammar = {
  types: {
    link: '(ال)?(رابط|روابط|مقال|مقالة|مقالات)',
    photo: '(ال)?(صورة|صور)',
    voice: '(ال)?(رسالة|رسائل|ملاحظة|ملاحظات) (ال)?صوتية|(ال)?(تسجيل|تسجيلات)',
    document: '(ال)?(مستند|مستندات|ملف|ملفات|وثيقة|وثائق)',
    location: '(ال)?(مكان|أماكن|موقع|مواقع)',
    text: '(ال)?(ملاحظة|ملاحظات|نصوص)',
  },
  receipts: { phrase: '(ال)?إيصالات', tagName: 'إيصال' },
  units: {
    day: '(ال)?(يوم|يوما|أيام)',
    week: '(ال)?(أسبوع|أسابيع)',
    month: '(ال)?(شهر|أشهر|شهور)',
    year: '(ال)?(سنة|سنت|سنوات|عام|أعوام)',
  },
  months:
    'يناير|كانون الثاني, فبراير|شباط, مارس|آذار, أبريل|نيسان, مايو|أيار, يونيو|حزيران, يوليو|تموز, أغسطس|آب, سبتمبر|أيلول, أكتوبر|تشرين الأول, نوفمبر|تشرين الثاني, ديسمبر|كانون الأول',
  weekdays: 'الاثنين, الثلاثاء, الأربعاء, الخميس, الجمعة, السبت, الأحد',
  // "Two" is also the dual suffix of a unit.
  counts: 'واحد, اثنين|ين, ثلاثة?, أربعة?, خمسة?, ستة?, سبعة?, ثمانية?, تسعة?, عشرة?',
  periods: {
    today: ['اليوم', 'هذا الصباح'],
    yesterday: ['(ال)?أمس', 'البارحة'],
    currentUnit: ['(هذا|هذه) {unit}'],
    previousUnit: ['{unit} (الماضية?|السابقة?)'],
    recentUnits: ['آخر( {count})? {unit}', 'آخر {unit}{count}'],
    unitsAgo: ['(قبل|منذ)( {count})? {unit}', '(قبل|منذ) {unit}{count}'],
    currentWeekend: ['(عطلة )?نهاية هذا الأسبوع'],
    previousWeekend: ['(عطلة )?نهاية الأسبوع الماضية?'],
    currentWeekday: ['(هذا|هذه) {weekday}'],
    weekday: ['(يوم )?{weekday} الماضية?', 'يوم {weekday}'],
    previousMonth: ['{month} الماضي'],
    monthOfPreviousYear: ['{month} (من )?(العام الماضي|السنة الماضية)'],
    calendarDate: ['شهر {month}', '(عام|سنة) {year}', '{month} {year}', '{day} {month}( {year})?'],
  },
  ranges: {
    during: '(من|في|خلال) {period}',
    since: 'منذ {period}',
    after: 'بعد {period}',
    before: 'قبل {period}',
  },
  questionWords: 'ما ماذا متى أين كيف لماذا كم هل أي',
  stopWords: `ابحث اعرض أرني التي الذي إلى أن أنا أو تلك حفظت حفظته حفظتها ذلك على عن في كان كانت كل لي مع من هذا
    هذه هو هي و`,
};
