export const dataExport = {
  title: 'تصدير كل شيء',
  summary: 'CSV, JSON',
  message: 'خذ نسخة من مكتبتك كاملة، في أي خطة. لا تشمل المهملات.',
  formats: {
    csv: { title: 'CSV', description: 'صف لكل عنصر، لجداول البيانات' },
    json: { title: 'JSON', description: 'المحفوظات والوسوم والتذكيرات والإيصالات' },
    zip: { title: 'ZIP', description: 'مع صورك وتسجيلاتك وملفاتك ومقالاتك' },
  },
  preparing: 'جارٍ تجهيز ملفك…',
  downloaded: 'تم تنزيل {{size}}…',
};
