export const notifications = {
  reminder: {
    title: 'Reminder',
    message: '⏰ Reminder: {{text}}',
  },
  digest: {
    title: 'Your daily digest',
    summary_one: 'You saved {{count}} item in the last 24 hours.',
    summary_other: 'You saved {{count, number}} items in the last 24 hours.',
    more_one: '…and {{count}} more',
    more_other: '…and {{count, number}} more',
    stopHint: 'Send /{{stop}} to turn this digest off.',
  },
  monthlySummary: {
    title: 'Your receipts for {{month}}',
    summary_one: '{{count}} receipt, for a total of {{totals}}.',
    summary_other: '{{count, number}} receipts, for a total of {{totals}}.',
  },
  lapse: {
    title: 'Your Premium plan has ended',
    summary: 'Everything you saved is still yours. Reminders and automations are paused.',
    cancelled_one: '{{count}} scheduled reminder was cancelled.',
    cancelled_other: '{{count, number}} scheduled reminders were cancelled.',
    renew: 'See your plan: {{url}}',
  },
};
