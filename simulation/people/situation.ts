import type { Farmer, Outbox, PoolState } from '@crop-pool/client';
import type { HeadlessPhone, SeededRandom } from '../../dev/kit';
import type { Phone } from '../world/phone';
import type { World } from '../world/world';
import type { Person } from './person';

/** A farmer looking at their pool. They act on what the phone shows, however far behind the server it is. */
export interface Situation {
  world: World;
  person: Person;
  phone: Phone;
  random: SeededRandom;
  app: HeadlessPhone;
  farmer: Farmer;
  poolId: string;
  pool: PoolState;
  outbox: Outbox;
}

/** Returns a promise if it does something, and otherwise a falsy value. */
export type Move = (situation: Situation) => Promise<unknown> | false | null | undefined;

/** For the person who has unlocked the app. Undefined if it shows them no pool. */
export function situationOf(
  world: World,
  person: Person,
  phone: Phone,
  app: HeadlessPhone,
): Situation | undefined {
  const { pools, outbox } = app.state();
  const [pool] = Object.values(pools);
  return (
    pool && {
      world,
      person,
      phone,
      random: person.random,
      app,
      farmer: app.farmer,
      pool,
      poolId: pool.id,
      outbox,
    }
  );
}
