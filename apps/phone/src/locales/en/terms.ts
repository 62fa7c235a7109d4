export const terms = {
  title: 'Terms',
  premium: 'Quality premium',
  premiumNote: 'The part of the price that rewards better sacks.',
  transport: 'Transport cost',
  transportNote: 'Shared by weight.',
  expected: 'Farmers expected',
  schedule: 'When each stage closes',
} as const;
