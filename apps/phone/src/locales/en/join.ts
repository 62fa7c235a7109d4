export const join = {
  title: 'Join a pool',
  code: 'Pool code',
  codeHint: '6 letters or digits, from a farmer in the pool.',
  scan: 'Or point your phone’s camera at the square code on their screen.',
  find: 'See the terms',
  closed: 'Stage closed: this pool no longer takes new farmers.',
  members_one: '{{count}} farmer has joined',
  members_other: '{{count}} farmers have joined',
  intro: 'Read the terms before you join. You can leave until you seal an entry.',
  already: 'You are already in this pool.',
  spoken:
    'This pool sells {{crop}}. {{premium}} of the price rewards better sacks. Transport costs {{transport}} for the whole lot. Seal your entry before {{when}}.',
  submit: 'Join this pool',
  open: 'Open the pool',
} as const;
