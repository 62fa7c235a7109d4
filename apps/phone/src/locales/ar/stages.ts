export const stages = {
  seal: 'الختم',
  reveal: 'الفتح',
  grading: 'التقييم',
  bidding: 'العروض',
  delivery: 'التسليم',
  settled: 'تم البيع',
  cancelled: 'ملغاة',
} as const;
