import type { Stage } from '@crop-pool/core';

export const stages = {
  seal: 'Seal',
  reveal: 'Reveal',
  grading: 'Grading',
  bidding: 'Bidding',
  delivery: 'Delivery',
  settled: 'Settled',
  cancelled: 'Cancelled',
} as const satisfies Record<Stage, string>;
