export const trash = {
  retention: 'تبقى البطاقات المحذوفة هنا {{days, number}} يومًا، ثم تُحذف نهائيًا.',
  daysLeft_zero: 'بقي {{count, number}} يوم',
  daysLeft_one: 'بقي يوم واحد',
  daysLeft_two: 'بقي يومان',
  daysLeft_few: 'بقي {{count, number}} أيام',
  daysLeft_many: 'بقي {{count, number}} يومًا',
  daysLeft_other: 'بقي {{count, number}} يوم',
  restore: 'استعادة',
  restoreNamed: 'استعادة {{title, isolate}}',
  restored: 'عادت إلى مكتبتك',
  emptyTitle: 'المهملات فارغة',
  emptyTrash: 'إفراغ المهملات',
  confirmation: {
    title: 'إفراغ المهملات؟',
    message: 'تُحذف كل بطاقات المهملات نهائيًا مع صورها وملفاتها. لا يمكن التراجع عن هذا.',
    confirm: 'حذف نهائي',
    rejectedRestore:
      'ما زالت بطاقة استعدتها في المهملات. اضغط أولًا على مراجعة في المكتبة لإعادة المحاولة أو تجاهل ذلك التغيير.',
  },
};
