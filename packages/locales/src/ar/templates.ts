export const templates = {
  bodies: {
    reminder_due: '⏰ هذا هو التذكير الذي ضبطته: {{text}}. يمكنك إدارة تذكيراتك في تطبيق Save Search.',
    item_reminder_due: '⏰ هذا هو التذكير الذي ضبطته: {{text}}. افتح {{url}} لترى ما حفظته.',
    daily_digest: 'ملخصك اليومي جاهز. عدد العناصر التي حفظتها خلال آخر 24 ساعة: {{savedCount}}. افتح {{url}} لعرضها.',
    monthly_summary:
      'هذا ملخص إيصالاتك لشهر {{month}}. عدد الإيصالات: {{receiptCount}}. المبلغ الإجمالي: {{amounts}}. تجد الجدول كاملًا في تطبيق Save Search.',
    premium_ended:
      'انتهت خطة بريميوم، فتوقفت التذكيرات والأتمتة مؤقتًا. عدد التذكيرات المجدولة التي أُلغيت: {{reminderCount}}. كل ما حفظته ما زال لك.',
  },
  stopDigestButton: 'إيقاف الملخصات',
};
