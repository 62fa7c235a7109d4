export const stages = {
  seal: 'Apports',
  reveal: 'Ouverture',
  grading: 'Notation',
  bidding: 'Offres',
  delivery: 'Livraison',
  settled: 'Terminé',
  cancelled: 'Annulé',
} as const;
