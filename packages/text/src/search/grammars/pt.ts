import type { QueryGrammar } from './queryGrammar.ts';

/** Model-translated. */
export const pt: QueryGrammar = {
  types: {
    link: 'links?|ligação|ligações|artigos?|sites?',
    photo: 'fotos?|fotografias?|imagem|imagens',
    voice: '(notas?|mensagem|mensagens) de voz|áudios?|gravação|gravações',
    document: 'documentos?|arquivos?|ficheiros?',
    location: 'localização|localizações|locais|lugar|lugares',
    text: 'notas?|anotação|anotações|textos',
  },
  receipts: { phrase: 'recibos', tagName: 'recibo' },
  units: { day: 'dias?', week: 'semanas?', month: 'mês|meses', year: 'anos?' },
  months: `janeiro, fevereiro, março, abril, maio, junho, julho, agosto, setembro, outubro, novembro, dezembro`,
  weekdays: 'segunda( feira)?, terça( feira)?, quarta( feira)?, quinta( feira)?, sexta( feira)?, sábado, domingo',
  counts: 'uma?, dois|duas, três, quatro, cinco, seis, sete, oito, nove, dez',
  periods: {
    today: ['hoje'],
    yesterday: ['ontem'],
    currentUnit: ['[dn]?es[st][ae] {unit}'],
    previousUnit: ['([oa] )?{unit} (passad[oa]|anterior)'],
    recentUnits: ['([oa]s? )?últim[oa]s?( {count})? {unit}'],
    unitsAgo: ['há {count} {unit}', '{count} {unit} atrás'],
    currentWeekend: ['[dn]?este fim de semana'],
    previousWeekend: ['fim de semana passado'],
    currentWeekday: ['n?est[ea] {weekday}'],
    weekday: ['{weekday} passad[oa]', 'últim[oa] {weekday}'],
    previousMonth: ['{month} passado'],
    monthOfPreviousYear: ['{month} do ano passado'],
    calendarDate: ['{month}( de)? {year}', '{day}( de)? {month}(( de)? {year})?'],
  },
  ranges: {
    during: '(de|d[oa]s?|em|n[oa]s?|durante) {period}',
    since: 'desde {period}',
    after: '(depois d[eoa]|após) {period}',
    before: 'antes d[eoa] {period}',
  },
  questionWords: 'que qual quais quem quando onde como quanto quanta quantos quantas',
  stopWords: `a ao aquela aquele as com da das de do dos e em era essa esse esta este eu foi guardei isso me meu
    meus minha minhas mostra mostre na nas no nos o os ou para por procura salvei salvos se sobre todas
    todos tudo um uma`,
};
