export const terms = {
  title: 'الشروط',
  premium: 'علاوة الجودة',
  premiumNote: 'جزء من السعر يكافئ الأكياس الأجود.',
  transport: 'تكلفة النقل',
  transportNote: 'تُقسم حسب الوزن.',
  expected: 'عدد المزارعين المتوقع',
  schedule: 'موعد إغلاق كل مرحلة',
} as const;
