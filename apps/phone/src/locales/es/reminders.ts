export const reminders = {
  switch: 'Notificaciones',
  switchNote: 'Cuando empieza una etapa y antes de que se le acabe el tiempo.',
  channel: 'Etapas y recordatorios',
  denied:
    'Este teléfono no permite notificaciones de la aplicación. Actívelas en los ajustes del teléfono y vuelva aquí.',
  openSettings: 'Abrir ajustes del teléfono',
  title: '{{crop}}: cierra en {{duration}}',
  owed: {
    seal: 'Selle su aporte para entrar en la venta.',
    reveal: 'Entre en la aplicación para que su aporte se abra a tiempo.',
    grade: 'Califique los sacos de sus vecinos.',
    vote: 'Mire las ofertas y vote.',
    record: 'Anote los kilos que entregó.',
    confirm: 'Un vecino espera que usted le confirme los kilos.',
    unsent: 'Lo que hizo aún no se envió. Busque señal y abra la aplicación.',
  },
} as const;
