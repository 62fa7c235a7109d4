export const terms = {
  title: 'Condiciones',
  premium: 'Prima de calidad',
  premiumNote: 'La parte del precio que premia los mejores sacos.',
  transport: 'Costo del transporte',
  transportNote: 'Se reparte según los kilos.',
  expected: 'Agricultores que se esperan',
  schedule: 'Cuándo cierra cada etapa',
} as const;
