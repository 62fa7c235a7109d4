import type { AuditCheckName } from '@crop-pool/core';

const checks = {
  premium_rate: {
    name: 'The premium rate',
    passed: 'It is the rate that this phone first saw.',
    failed: 'It has changed since this phone first saw it.',
  },
  transport: {
    name: 'The transport cost',
    passed: 'It is the cost that this phone first saw.',
    failed: 'It has changed since this phone first saw it.',
  },
  my_entry: {
    name: 'Your entry',
    passed: 'It is what you sealed.',
    failed: 'It is not what you sealed.',
  },
  seals: {
    name: 'The seals',
    passed: 'None has changed since this phone saw it. Seals checked: {{number}}.',
    failed: 'Seals that have changed since this phone saw them: {{number}}.',
  },
  openings: {
    name: 'The opened entries',
    passed: 'Each matches its seal. Entries checked: {{number}}.',
    failed: 'Entries that do not match their seal: {{number}}.',
  },
  quantities: {
    name: 'The promised weights',
    passed: 'None has changed since it was opened. Weights checked: {{number}}.',
    failed: 'Weights that have changed since they were opened: {{number}}.',
  },
  bid: {
    name: 'The accepted bid',
    passed: 'It is the amount that this phone saw during bidding.',
    failed: 'It is not the bid that this phone saw.',
  },
  my_weight: {
    name: 'Your counted weight',
    passed: 'It is the weight that you were shown.',
    failed: 'It is not the weight that you were shown.',
  },
  weights: {
    name: 'The weights and points in the split',
    passed: 'They follow from the deliveries and the grading. Farmers checked: {{number}}.',
    failed: 'Farmers whose figures do not follow from the deliveries and the grading: {{number}}.',
  },
  my_premium: {
    name: 'Your premium points',
    passed: 'They follow from your scores and your weight.',
    failed: 'They do not follow from your scores and your weight.',
  },
  shares: {
    name: 'Every share',
    passed: 'This phone worked them out again and got the same. Shares checked: {{number}}.',
    failed: 'Shares for which this phone gets another amount: {{number}}.',
  },
} as const satisfies Record<AuditCheckName, { name: string; passed: string; failed: string }>;

export const check = {
  checks,
  title: 'Check this pool',
  working: 'This phone is working out every share again…',
  again: 'Check again',
  verdict: {
    passed: {
      title: 'Everything adds up',
      text: 'This phone did the sums itself, and compared the pool’s books with what it saw during the sale.',
    },
    not_seen: {
      title: 'The sums add up',
      text: 'This phone found nothing wrong. It missed part of the sale, so ask a neighbour to check too.',
    },
    failed: {
      title: 'Something does not match',
      text: 'Show this page to your group before any money is handed out. Ask them to check on their phones too.',
    },
  },
  outcomes: {
    failed: 'Does not match',
    not_seen: 'This phone could not check',
    passed: 'Checked and right',
  },
  notSeen: 'This phone did not see it at the time.',
  beyond: {
    title: 'No phone can check',
    scores: 'That the middle scores come from the real grades, because single grades are secret.',
    truth: 'That the photos and confirmed weights are true.',
    people: 'That each name is a different person.',
  },
} as const;
