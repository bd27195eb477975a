/** The operator submits these to WhatsApp. A body has no plural forms, and neither starts nor ends with a placeholder. */
export const templates = {
  bodies: {
    reminder_due:
      '⏰ Here is the reminder that you set: {{text}}. You can manage your reminders in the Save Search app.',
    item_reminder_due: '⏰ Here is the reminder that you set: {{text}}. Open {{url}} to see what you saved.',
    daily_digest:
      'Your daily digest is ready. Items that you saved in the last 24 hours: {{savedCount}}. Open {{url}} to see them.',
    monthly_summary:
      'Here is your receipt summary for {{month}}. Number of receipts: {{receiptCount}}. Total amount: {{amounts}}. The full table is in the Save Search app.',
    premium_ended:
      'Your Premium plan has ended, so reminders and automations are paused. Scheduled reminders that were cancelled: {{reminderCount}}. Everything you saved is still yours.',
  },
  /** At most 25 characters. */
  stopDigestButton: 'Stop digests',
};
