import { FarmerError } from '@crop-pool/client';
import { MINUTE_MS, SECOND_MS } from '@crop-pool/core';
import { troublePhone } from '../world/mishaps';
import type { Phone } from '../world/phone';
import type { World } from '../world/world';
import { nextMove } from './moves';
import type { Person } from './person';
import { tamper } from './tamper';

const MAX_LOOKS = 14;
const IDLE_LOOKS = 2;

/** What a screen can rightly answer a tap with here. Any other failure of a living app ends the run. */
const EXPECTED_PROBLEMS = ['offline', 'bad_nonce', 'unknown_farmer', 'unauthenticated', 'stage_closed'];

/** Says whether there was anything to do. */
async function look(world: World, person: Person, phone: Phone): Promise<boolean> {
  const { app } = phone;
  try {
    const move = app
      ? nextMove(world, person, phone, app)
      : person.dice.chance(0.7) && phone.open('in front');
    await move;
    return !!move;
  } catch (error) {
    if (phone.app === app && !(error instanceof FarmerError && EXPECTED_PROBLEMS.includes(error.code)))
      throw error;
    return person.dice.chance(0.7);
  }
}

async function useApp(
  world: World,
  person: Person,
  phone: Phone,
  actAtMs: number | undefined,
): Promise<void> {
  const { timeline, journal } = world;
  await phone.open('in front');
  await look(world, person, phone);
  if (actAtMs) {
    await timeline.sleep(actAtMs - timeline.nowMs);
    if (await look(world, person, phone)) journal.count('acted at the last second', phone.name);
  }
  for (let looks = 0, idleLooks = 0; looks < MAX_LOOKS && idleLooks < IDLE_LOOKS; looks++) {
    await timeline.sleep(person.dice.int(0, 4 * SECOND_MS) + (looks === 0 || idleLooks ? 3 * SECOND_MS : 0));
    idleLooks = (await look(world, person, phone)) ? 0 : idleLooks + 1;
  }
  phone.foreground.set(false);
}

/** From picking a phone up until the system closes the app. `actAtMs` makes the farmer dawdle until then. */
export async function visit(world: World, person: Person, phone: Phone, actAtMs?: number): Promise<void> {
  const { timeline, journal } = world;
  tamper(world, person, phone);
  troublePhone(world, phone);
  if (phone.watch.farmerId && person.dice.chance(0.08)) {
    journal.count('background task', phone.name);
    await phone.open('in the background');
    await Promise.race([phone.app?.sync(), timeline.sleep(30 * SECOND_MS)]);
  } else {
    do {
      await useApp(world, person, phone, actAtMs);
      actAtMs = undefined;
      await timeline.sleep(person.dice.int(0, 7 * MINUTE_MS));
    } while (person.dice.chance(0.05));
  }
  phone.close();
}
