export const templates = {
  bodies: {
    reminder_due:
      '⏰ Este es el recordatorio que creaste: {{text}}. Puedes gestionar tus recordatorios en la app Save Search.',
    item_reminder_due: '⏰ Este es el recordatorio que creaste: {{text}}. Abre {{url}} para ver lo que guardaste.',
    daily_digest:
      'Tu resumen diario está listo. Elementos que guardaste en las últimas 24 horas: {{savedCount}}. Abre {{url}} para verlos.',
    monthly_summary:
      'Este es tu resumen de recibos de {{month}}. Número de recibos: {{receiptCount}}. Importe total: {{amounts}}. La tabla completa está en la app Save Search.',
    premium_ended:
      'Tu plan Premium terminó, así que los recordatorios y las automatizaciones están en pausa. Recordatorios programados que se cancelaron: {{reminderCount}}. Todo lo que guardaste sigue siendo tuyo.',
  },
  stopDigestButton: 'Desactivar resúmenes',
};
