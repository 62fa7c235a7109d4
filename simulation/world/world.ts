import type { SaleContext } from '../base/context';
import type { Plan } from '../base/plan';
import type { Checker } from '../checks/checker';

/** What the links, phones and people of one sale share. */
export interface World extends SaleContext {
  plan: Plan;
  checker: Checker;
  /** The farmerId of the stranger, if the plan has one. */
  strangerId?: string;
}
