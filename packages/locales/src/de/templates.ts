export const templates = {
  bodies: {
    reminder_due:
      '⏰ Hier ist die Erinnerung, die du gestellt hast: {{text}}. Deine Erinnerungen verwaltest du in der Save-Search-App.',
    item_reminder_due:
      '⏰ Hier ist die Erinnerung, die du gestellt hast: {{text}}. Unter {{url}} siehst du, was du gespeichert hast.',
    daily_digest:
      'Dein Tagesrückblick ist da. In den letzten 24 Stunden gespeicherte Einträge: {{savedCount}}. Öffne {{url}}, um sie anzusehen.',
    monthly_summary:
      'Hier ist deine Belegübersicht für {{month}}. Anzahl der Belege: {{receiptCount}}. Gesamtbetrag: {{amounts}}. Die ganze Tabelle findest du in der Save-Search-App.',
    premium_ended:
      'Dein Premium-Tarif ist abgelaufen, daher sind Erinnerungen und Automationen pausiert. Abgesagte Erinnerungen: {{reminderCount}}. Alles Gespeicherte gehört weiterhin dir.',
  },
  stopDigestButton: 'Rückblick abbestellen',
};
