export const web = {
  openApp: 'فتح التطبيق',
  continueInApp: { title: 'تابع في Save Search', body: 'يُفتح هذا الرابط في التطبيق على هاتفك.' },
  notFound: { title: 'الصفحة غير موجودة', body: 'الرابط غير صحيح، أو أوقف صاحبه مشاركته.' },
};
