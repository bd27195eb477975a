export const drawer = {
  library: 'المكتبة',
  search: 'البحث',
  tags: 'الوسوم',
  reminders: 'التذكيرات',
  automations: 'الأتمتة',
  team: 'الفريق',
  import: 'استيراد',
  trash: 'المهملات',
  settings: 'الإعدادات',
  close: 'إغلاق القائمة',
  plan: { free: 'الخطة المجانية', usage: '{{itemCount, number}} من {{limit, number}} عنصر', unlimited: 'حفظ بلا حدود' },
};
