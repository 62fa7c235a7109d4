export const invite = {
  title: 'Invite',
  code: 'Farmers join with this code',
  qr: 'A square code that a phone’s camera can read to join this pool',
  farmers: 'Invite farmers',
  farmerMessage: 'Let us sell our {{crop}} together. Join with the code {{code}} before {{when}}.\n{{link}}',
  buyer: 'Send to a buyer',
  buyerNote: 'The code is for farmers only. A buyer gets just the link for bids.',
  buyerMessage:
    'We are selling {{crop}} as one lot. Bidding closes {{when}}. See the lot and bid here:\n{{link}}',
  copy: 'Copy code and buyer link',
  copied: 'Code and buyer link copied',
  copyMessage: '{{crop}}\nCode for farmers: {{code}}\nLink for buyers: {{link}}',
  findBuyers: 'Time to find buyers',
  over: 'Invitations have ended',
  closed: 'This pool no longer takes new farmers.',
  noCodeTitle: 'No code yet',
  noCodeText: 'The code shows here once this phone has reached the pool.',
} as const;
