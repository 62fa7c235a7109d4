export const terms = {
  title: 'शर्तें',
  premium: 'गुणवत्ता का बोनस',
  premiumNote: 'दाम का वह हिस्सा जो बेहतर बोरियों का इनाम है।',
  transport: 'ढुलाई का खर्च',
  transportNote: 'वज़न के हिसाब से बँटता है।',
  expected: 'कितने किसानों की उम्मीद',
  schedule: 'कौन-सा चरण कब बंद होगा',
} as const;
