export const templates = {
  bodies: {
    reminder_due:
      '⏰ Aqui está o lembrete que você criou: {{text}}. Você pode gerenciar seus lembretes no app Save Search.',
    item_reminder_due: '⏰ Aqui está o lembrete que você criou: {{text}}. Abra {{url}} para ver o que você salvou.',
    daily_digest:
      'Seu resumo diário está pronto. Itens que você salvou nas últimas 24 horas: {{savedCount}}. Abra {{url}} para ver.',
    monthly_summary:
      'Aqui está seu resumo de recibos de {{month}}. Número de recibos: {{receiptCount}}. Valor total: {{amounts}}. A tabela completa está no app Save Search.',
    premium_ended:
      'Seu plano Premium terminou, então lembretes e automações estão pausados. Lembretes agendados que foram cancelados: {{reminderCount}}. Tudo o que você salvou continua seu.',
  },
  stopDigestButton: 'Parar resumos',
};
