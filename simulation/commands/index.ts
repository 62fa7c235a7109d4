import { BIDS } from './bids';
import { DECISIONS } from './decisions';
import { DELIVERY } from './delivery';
import { ENTRIES } from './entries';
import { GRADING } from './grading';
import { MEMBERSHIP } from './membership';
import type { PoolCommand, Rules } from './rule';

/** When each command must be taken, and what it then does to the model. */
export const RULES: Rules<PoolCommand> = {
  ...MEMBERSHIP,
  ...ENTRIES,
  ...GRADING,
  ...BIDS,
  ...DELIVERY,
  ...DECISIONS,
};
