import type { Step } from '@crop-pool/client';
import type { CancelReason } from '@crop-pool/core';

const steps = {
  seal: { title: 'Seal your entry', text: 'Say how much you will bring, and take a photo of it.' },
  seal_saved: {
    title: 'Your entry is on its way',
    text: 'It counts once it reaches the pool, so stay where there is a signal.',
  },
  sealed: { title: 'Your entry is sealed', text: 'Nobody can see your weight until sealing ends.' },
  reveal: {
    title: 'Open your entry',
    text: 'Open it before the time is up, or your crop is left out of the sale.',
  },
  restoring: { title: 'Finding your entry', text: 'This phone is working out the weight that you sealed.' },
  opening_not_found: { title: 'Your entry was not found', text: 'Open it on the phone where you sealed it.' },
  reveal_saved: {
    title: 'Opening your entry',
    text: 'It counts once it reaches the pool, so stay where there is a signal.',
  },
  revealed: {
    title: 'Your crop is in the sale',
    text: 'Grading starts when the others have opened their entries.',
  },
  grade: { title: 'Grade your neighbours’ sacks', text: 'Look at each photo and give it three scores.' },
  graded: { title: 'Your grading is done', text: 'Buyers can bid when the others have finished.' },
  await_bids: { title: 'Waiting for bids', text: 'Send the buyer link to buyers you know.' },
  vote: { title: 'Vote for a bid', text: 'Look at what buyers offer for the whole lot, and choose one.' },
  voted: { title: 'You have voted', text: 'You can move your vote until a bid is accepted.' },
  record: { title: 'Deliver your crop', text: 'Weigh it while a neighbour watches, then record the weight.' },
  confirm: { title: 'A neighbour needs you', text: 'Confirm their weight if you saw it on the scale.' },
  await_confirmation: {
    title: 'Ask a neighbour to confirm',
    text: 'Your weight counts once another farmer confirms it on their phone.',
  },
  delivered: { title: 'Your weight is confirmed', text: 'Your share becomes final when delivery ends.' },
  closing: { title: 'The time is up', text: 'This phone is waiting to hear from the pool what comes next.' },
  watching: {
    title: 'You are watching this sale',
    text: 'You sealed no entry, so your crop is not in it. There is no penalty.',
  },
  settled: { title: 'Your share is ready', text: 'You keep {{amount}}.' },
  cancelled: { title: 'This pool was cancelled', text: 'Nothing was sold, and nobody owes anything.' },
  not_joined: { title: 'You are not in this pool', text: 'The pool did not accept your request.' },
  leaving: { title: 'You are leaving this pool', text: 'It goes from your list once the pool has heard.' },
} as const satisfies Record<Step, { title: string; text: string }>;

const cancelled = {
  no_entries: 'Nobody sealed an entry in time. Nobody owes anything.',
  too_few_revealed: 'Fewer than two entries were opened. Nobody owes anything.',
  too_few_left: 'Only one entry was left in the sale. Nobody owes anything.',
  no_bid_accepted: 'No bid won enough votes in time. Nobody owes anything.',
  nothing_delivered: 'No delivered weight was confirmed in time. Nobody owes anything.',
} as const satisfies Record<CancelReason, string>;

export const pool = {
  steps,
  cancelled,
  title: 'Pool',
  missing: {
    title: 'This pool is not on your list',
    text: 'Join it with its code, or go back to your pools.',
  },
  unread: 'This phone has not read the pool yet. Its code and farmers will show here once it has.',
  sellersOnly: 'Only farmers whose crop is in the sale can see this.',
  notYet: 'Nothing here yet',
  backToPool: 'Back to the pool',
  spokenStep: '{{title}}. {{text}}',
  stepper: 'Stage {{number}} of {{total}}: {{stage}}',
  grace:
    'No new weights can be recorded. The pool waits until {{time}} for confirmations. Please confirm any weight that you saw.',
  stamps: {
    sealed: 'Sealed',
    revealed: 'Verified',
    rejected: 'Rejected',
    graded: 'Graded',
    voted: 'Voted',
    recorded: 'Recorded',
    confirmed: 'Confirmed',
    settled: 'Settled',
  },
  go: {
    seal: 'Start my entry',
    reveal: 'Go to my entry',
    grade: 'Start grading',
    bids: 'See the bids',
    delivery: 'Go to delivery',
    share: 'See my share',
  },
  progress: {
    seal: 'Entries sealed: {{done}} of {{total}}',
    reveal: 'Entries opened: {{done}} of {{total}}',
    delivery: 'Weights confirmed: {{done}} of {{total}}',
  },
  share: 'Share this pool',
  invite: 'Invite by link or QR code',
  pages: 'Your sale',
  myEntry: 'My entry',
  entrySummary: '{{kg}}, grade {{grade}}',
  mix: {
    title: 'Grades in the lot',
    grade: 'Grade {{grade}} ({{percent}})',
    ungraded: 'Not graded ({{percent}})',
    total: 'Whole lot',
    note: 'Neighbours judged these grades from photos.',
    weakNote: 'Neighbours judged these grades from photos. With so few farmers they are only a rough guide.',
  },
  roster: {
    title: 'Farmers',
    note: 'Anyone with the code can join. Check that you know each name.',
    all: 'See all farmers',
    me: '{{alias}} (you)',
    noName: 'Name deleted',
    joined: 'Joined {{time}}',
    notSealed: 'Not sealed yet',
    watching: 'Not in the sale',
  },
  moreTime: {
    title: 'Need more time?',
    text: 'When enough farmers ask, this stage and the later ones close a day later.',
    tally: 'Farmers asking: {{asked}} of the {{needed}} needed',
    added_one: '{{count}} day has been added so far.',
    added_other: '{{count}} days have been added so far.',
    ask: 'Ask for one more day',
    stop: 'Stop asking',
  },
  leave: {
    action: 'Leave this pool',
    title: 'Leave this pool?',
    text: 'You can join again with the code, but only until sealing ends.',
    confirm: 'Yes, leave',
  },
} as const;
