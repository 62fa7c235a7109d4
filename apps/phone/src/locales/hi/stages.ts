export const stages = {
  seal: 'सील',
  reveal: 'एंट्री खोलना',
  grading: 'परख',
  bidding: 'बोली',
  delivery: 'डिलीवरी',
  settled: 'बिक्री पूरी',
  cancelled: 'रद्द',
} as const;
