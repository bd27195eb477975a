export const notifications = {
  reminder: { title: 'Lembrete', message: '⏰ Lembrete: {{text}}' },
  digest: {
    title: 'Seu resumo diário',
    summary_one: 'Você salvou {{count, number}} item nas últimas 24 horas.',
    summary_many: 'Você salvou {{count, number}} de itens nas últimas 24 horas.',
    summary_other: 'Você salvou {{count, number}} itens nas últimas 24 horas.',
    more_one: '…e mais {{count, number}}',
    more_many: '…e mais {{count, number}}',
    more_other: '…e mais {{count, number}}',
    stopHint: 'Envie /{{stop}} para desativar este resumo.',
  },
  monthlySummary: {
    title: 'Seus recibos de {{month}}',
    summary_one: '{{count, number}} recibo, no total de {{totals}}.',
    summary_many: '{{count, number}} de recibos, no total de {{totals}}.',
    summary_other: '{{count, number}} recibos, no total de {{totals}}.',
  },
  lapse: {
    title: 'Seu plano Premium terminou',
    summary: 'Tudo o que você salvou continua seu. Lembretes e automações estão pausados.',
    cancelled_one: '{{count, number}} lembrete agendado foi cancelado.',
    cancelled_many: '{{count, number}} de lembretes agendados foram cancelados.',
    cancelled_other: '{{count, number}} lembretes agendados foram cancelados.',
    renew: 'Veja seu plano: {{url}}',
  },
};
