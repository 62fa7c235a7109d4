import type { SaleContext } from '../base/context';
import type { Plan } from '../base/plan';
import type { Checker } from '../checks/checker';

/** What the links, phones and people of one sale share. */
export interface World extends SaleContext {
  plan: Plan;
  checker: Checker;
  /** The share of messages that meet a fault. It drops to 0 once the sale is over. */
  faultRate: number;
}
