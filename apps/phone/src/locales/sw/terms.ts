export const terms = {
  title: 'Masharti',
  premium: 'Nyongeza ya ubora',
  premiumNote: 'Sehemu ya bei inayotengwa kwa magunia bora.',
  transport: 'Gharama ya usafiri',
  transportNote: 'Hugawanywa kwa uzito.',
  expected: 'Wakulima tarajiwa',
  schedule: 'Mwisho wa kila hatua',
} as const;
