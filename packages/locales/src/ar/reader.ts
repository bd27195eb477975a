export const reader = {
  appearance: 'حجم النص والمظهر',
  fontSize: 'حجم النص',
  fontSample: 'ع',
  themes: { light: 'فاتح', sepia: 'ورقي', dark: 'داكن' },
  progress: 'تقدّم القراءة',
  offline: 'أنت غير متصل. هذه النسخة على هاتفك.',
  listMarker: '{{number, number}}.',
  empty: { title: 'لا شيء للقراءة هنا', message: 'لم نجد مقالًا في هذه الصفحة.' },
};
