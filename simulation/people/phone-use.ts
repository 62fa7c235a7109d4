import { FarmerError } from '@crop-pool/client';
import { MINUTE_MS, SECOND_MS } from '@crop-pool/core';
import { drawPhoneFaults } from '../world/phone-faults';
import type { Phone } from '../world/phone';
import type { World } from '../world/world';
import { nextMove } from './next-move';
import type { Person } from './person';
import { tamper } from './tamper';

const MAX_LOOKS = 14;
const IDLE_LOOKS = 2;

/** The problems that a tap may end in. Any other ends the run, unless the app was killed meanwhile. */
const EXPECTED_PROBLEMS = ['offline', 'bad_nonce', 'unknown_farmer', 'unauthenticated', 'stage_closed'];

/** Says whether there was anything to do. */
async function lookAndAct(world: World, person: Person, phone: Phone): Promise<boolean> {
  const { app } = phone;
  try {
    const move = app
      ? nextMove(world, person, phone, app)
      : person.random.chance(0.7) && phone.open('in front');
    await move;
    return !!move;
  } catch (error) {
    if (phone.app === app && !(error instanceof FarmerError && EXPECTED_PROBLEMS.includes(error.code)))
      throw error;
    return person.random.chance(0.7);
  }
}

async function useApp(
  world: World,
  person: Person,
  phone: Phone,
  actAtMs: number | undefined,
): Promise<void> {
  const { timeline, log } = world;
  await phone.open('in front');
  await lookAndAct(world, person, phone);
  if (actAtMs) {
    await timeline.sleep(actAtMs - timeline.nowMs);
    if (await lookAndAct(world, person, phone)) log.count('acted at the last second', phone.name);
  }
  for (let looks = 0, idleLooks = 0; looks < MAX_LOOKS && idleLooks < IDLE_LOOKS; looks++) {
    await timeline.sleep(
      person.random.int(0, 4 * SECOND_MS) + (looks === 0 || idleLooks ? 3 * SECOND_MS : 0),
    );
    idleLooks = (await lookAndAct(world, person, phone)) ? 0 : idleLooks + 1;
  }
  phone.foreground.set(false);
}

/** From picking a phone up until the system closes the app. `actAtMs` makes the farmer wait until then. */
export async function usePhone(world: World, person: Person, phone: Phone, actAtMs?: number): Promise<void> {
  const { timeline, log } = world;
  tamper(world, person, phone);
  drawPhoneFaults(world, phone);
  if (phone.checker.farmerId && person.random.chance(0.08)) {
    log.count('background task', phone.name);
    await phone.open('in the background');
    await Promise.race([phone.app?.device.sync(), timeline.sleep(30 * SECOND_MS)]);
  } else {
    do {
      await useApp(world, person, phone, actAtMs);
      actAtMs = undefined;
      await timeline.sleep(person.random.int(0, 7 * MINUTE_MS));
    } while (person.random.chance(0.05));
  }
  phone.close();
}
