import type { SeededRandom } from '../../dev/kit';
import type { EventLog } from './event-log';
import type { SimulatedServer } from './server';
import type { Timeline } from './timeline';

/** What every part of one simulated sale runs on. */
export interface SaleContext {
  random: SeededRandom;
  timeline: Timeline;
  log: EventLog;
  server: SimulatedServer;
}
