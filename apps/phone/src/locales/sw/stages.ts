export const stages = {
  seal: 'Kufunga',
  reveal: 'Kufungua',
  grading: 'Ukaguzi',
  bidding: 'Kutoa bei',
  delivery: 'Kufikisha',
  settled: 'Yamekamilika',
  cancelled: 'Kimefutwa',
} as const;
