import type { Referee } from '../checks/referee';
import type { Dice } from '../dice';
import type { Journal } from '../journal';
import type { Plan } from '../people/plan';
import type { Timeline } from '../timeline';
import type { Host } from './host';

/** What everyone in one sale shares. */
export interface World {
  dice: Dice;
  plan: Plan;
  timeline: Timeline;
  journal: Journal;
  host: Host;
  referee: Referee;
  /** The share of messages that meet a fault. It drops to 0 once the sale is over. */
  faultRate: number;
}
