export const push = {
  reveal: 'Es hora de abrir su aporte. Entre ahora en la aplicación para seguir en la venta.',
  grading: 'Empezó la calificación. Mire los sacos de sus vecinos y califíquelos.',
  bidding: 'Los compradores ya pueden ofertar. Mire las ofertas y vote.',
  delivery: 'Se aceptó una oferta. Entregue su cosecha y anote el peso.',
  confirm: 'Faltan kilos por confirmar. Confirme los que usted vio.',
  settled: 'La venta terminó. Vea su parte.',
  cancelled: 'Este grupo se canceló. Ábralo para ver el motivo.',
} as const;
