export const stages = {
  seal: 'Sellar',
  reveal: 'Abrir',
  grading: 'Calificación',
  bidding: 'Ofertas',
  delivery: 'Entrega',
  settled: 'Terminado',
  cancelled: 'Cancelado',
} as const;
