export const templates = {
  bodies: {
    reminder_due: '⏰ Ecco il promemoria che hai creato: {{text}}. Puoi gestire i promemoria nell’app Save Search.',
    item_reminder_due: '⏰ Ecco il promemoria che hai creato: {{text}}. Apri {{url}} per vedere cosa hai salvato.',
    daily_digest:
      'Il tuo riepilogo giornaliero è pronto. Elementi salvati nelle ultime 24 ore: {{savedCount}}. Apri {{url}} per vederli.',
    monthly_summary:
      'Ecco il riepilogo delle tue ricevute di {{month}}. Numero di ricevute: {{receiptCount}}. Importo totale: {{amounts}}. La tabella completa è nell’app Save Search.',
    premium_ended:
      'Il tuo piano Premium è terminato, quindi promemoria e automazioni sono in pausa. Promemoria programmati annullati: {{reminderCount}}. Tutto ciò che hai salvato resta tuo.',
  },
  stopDigestButton: 'Disattiva riepiloghi',
};
