export const terms = {
  title: 'Conditions',
  premium: 'Prime de qualité',
  premiumNote: 'La partie du prix qui récompense les meilleurs sacs.',
  transport: 'Frais de transport',
  transportNote: 'Partagés selon les kilos.',
  expected: 'Producteurs attendus',
  schedule: 'Fin de chaque étape',
} as const;
