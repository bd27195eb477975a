export const notifications = {
  reminder: { title: 'Recordatorio', message: '⏰ Recordatorio: {{text}}' },
  digest: {
    title: 'Tu resumen diario',
    summary_one: 'Guardaste {{count, number}} elemento en las últimas 24 horas.',
    summary_many: 'Guardaste {{count, number}} de elementos en las últimas 24 horas.',
    summary_other: 'Guardaste {{count, number}} elementos en las últimas 24 horas.',
    more_one: '…y {{count, number}} más',
    more_many: '…y {{count, number}} más',
    more_other: '…y {{count, number}} más',
    stopHint: 'Envía /{{stop}} para desactivar este resumen.',
  },
  monthlySummary: {
    title: 'Tus recibos de {{month}}',
    summary_one: '{{count, number}} recibo, por un total de {{totals}}.',
    summary_many: '{{count, number}} de recibos, por un total de {{totals}}.',
    summary_other: '{{count, number}} recibos, por un total de {{totals}}.',
  },
  lapse: {
    title: 'Tu plan Premium terminó',
    summary: 'Todo lo que guardaste sigue siendo tuyo. Los recordatorios y las automatizaciones están en pausa.',
    cancelled_one: 'Se canceló {{count, number}} recordatorio programado.',
    cancelled_many: 'Se cancelaron {{count, number}} de recordatorios programados.',
    cancelled_other: 'Se cancelaron {{count, number}} recordatorios programados.',
    renew: 'Consulta tu plan: {{url}}',
  },
};
