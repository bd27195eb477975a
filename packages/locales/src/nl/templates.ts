export const templates = {
  bodies: {
    reminder_due:
      '⏰ Hier is de herinnering die je hebt ingesteld: {{text}}. Je beheert je herinneringen in de Save Search-app.',
    item_reminder_due:
      '⏰ Hier is de herinnering die je hebt ingesteld: {{text}}. Open {{url}} om te zien wat je hebt bewaard.',
    daily_digest:
      'Je dagoverzicht staat klaar. Items die je de afgelopen 24 uur hebt bewaard: {{savedCount}}. Open {{url}} om ze te bekijken.',
    monthly_summary:
      'Hier is je bonnenoverzicht van {{month}}. Aantal bonnen: {{receiptCount}}. Totaalbedrag: {{amounts}}. De hele tabel staat in de Save Search-app.',
    premium_ended:
      'Je Premium is afgelopen, dus herinneringen en automatiseringen zijn gepauzeerd. Geannuleerde herinneringen: {{reminderCount}}. Alles wat je hebt bewaard, blijft van jou.',
  },
  stopDigestButton: 'Overzichten stoppen',
};
