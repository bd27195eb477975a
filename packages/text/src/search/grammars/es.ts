import type { QueryGrammar } from './queryGrammar.ts';

/** Model-translated. */
export const es: QueryGrammar = {
  types: {
    link: 'enlaces?|links?|artículos?|páginas? web|marcadores',
    photo: 'fotos?|fotografías?|imagen|imágenes',
    voice: '(notas?|mensajes?) de voz|audios?|grabación|grabaciones',
    document: 'documentos?|archivos?',
    location: 'ubicación|ubicaciones|lugar|lugares',
    text: 'notas?|textos',
  },
  receipts: { phrase: 'recibos', tagName: 'recibo' },
  units: { day: 'días?', week: 'semanas?', month: 'mes|meses', year: 'años?' },
  months: `enero, febrero, marzo, abril, mayo, junio, julio, agosto, sep?tiembre, octubre, noviembre, diciembre`,
  weekdays: 'lunes, martes, miércoles, jueves, viernes, sábado, domingo',
  counts: 'una?, dos, tres, cuatro, cinco, seis, siete, ocho, nueve, diez',
  periods: {
    today: ['hoy', 'esta (mañana|tarde)'],
    yesterday: ['ayer', 'anoche'],
    currentUnit: ['est[ae] {unit}'],
    previousUnit: ['(el |la )?{unit} (pasad[oa]|anterior)'],
    recentUnits: ['(el |la |los |las )?últim[oa]s?( {count})? {unit}'],
    unitsAgo: ['hace {count} {unit}'],
    currentWeekend: ['este fin de semana'],
    previousWeekend: ['(el )?fin de semana pasado'],
    currentWeekday: ['este {weekday}'],
    weekday: ['el {weekday}( pasado)?', '(este )?{weekday} pasado'],
    previousMonth: ['{month} pasado', '(el )?pasado {month}'],
    monthOfPreviousYear: ['{month} del año pasado'],
    calendarDate: ['{month}( del?)? {year}', '(el )?{day}( de)? {month}(( del?)? {year})?'],
  },
  ranges: {
    during: '(de|del|en|durante) {period}',
    since: 'desde {period}',
    after: 'después del? {period}',
    before: 'antes del? {period}',
  },
  questionWords: 'qué cuál cuáles quién quiénes cuándo dónde cómo cuánto cuánta cuántos cuántas',
  stopWords: `a al algo aquel aquella busca buscar con de del el en era es esa ese eso esta este esto fue guardé
    guardado guardados hay la las lo los me mi mis muestra muéstrame o para por se sobre son su sus
    todas todo todos un una unas unos y yo`,
};
