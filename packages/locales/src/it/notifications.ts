export const notifications = {
  reminder: { title: 'Promemoria', message: '⏰ Promemoria: {{text}}' },
  digest: {
    title: 'Il tuo riepilogo giornaliero',
    summary_one: 'Hai salvato {{count, number}} elemento nelle ultime 24 ore.',
    summary_many: 'Hai salvato {{count, number}} di elementi nelle ultime 24 ore.',
    summary_other: 'Hai salvato {{count, number}} elementi nelle ultime 24 ore.',
    more_one: '…e un altro',
    more_many: '…e altri {{count, number}}',
    more_other: '…e altri {{count, number}}',
    stopHint: 'Invia /{{stop}} per disattivare questo riepilogo.',
  },
  monthlySummary: {
    title: 'Le tue ricevute di {{month}}',
    summary_one: '{{count, number}} ricevuta, per un totale di {{totals}}.',
    summary_many: '{{count, number}} di ricevute, per un totale di {{totals}}.',
    summary_other: '{{count, number}} ricevute, per un totale di {{totals}}.',
  },
  lapse: {
    title: 'Il tuo piano Premium è terminato',
    summary: 'Tutto ciò che hai salvato resta tuo. Promemoria e automazioni sono in pausa.',
    cancelled_one: '{{count, number}} promemoria programmato è stato annullato.',
    cancelled_many: '{{count, number}} di promemoria programmati sono stati annullati.',
    cancelled_other: '{{count, number}} promemoria programmati sono stati annullati.',
    renew: 'Vedi il tuo piano: {{url}}',
  },
};
