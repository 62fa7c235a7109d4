import { foldLetters, plainText } from '@crop-pool/core';
import type { QueuedAction } from '../api/queued-action';
import type { DeviceState, FarmerState } from '../api/state';
import { waitingActions } from './actions';
import { nextStep } from './standing';
import { isOwed } from './steps';

export function currentFarmerState({ farmers, currentFarmerId }: DeviceState): FarmerState | undefined {
  return farmers.find(({ profile }) => profile.farmerId === currentFarmerId);
}

/** Whether more than one person uses the phone, or has begun to. */
export function isShared({ farmers, damagedFarmers, newcomers }: DeviceState): boolean {
  return farmers.length + Object.keys(damagedFarmers).length + newcomers.length > 1;
}

/** The same for two names that differ only in case, accents or spacing. */
export function nameKey(name: string): string {
  return foldLetters(plainText(name));
}

/** Each farmer's name by their id. A restored farmer may bring a name that the phone has, and is then "Amina (2)". */
export function namesOnPhone(farmers: readonly FarmerState[]): Record<string, string> {
  const taken = new Set<string>();
  const names = farmers.map(({ profile: { farmerId, alias } }) => {
    let name = alias;
    for (let count = 2; taken.has(nameKey(name)); count++) name = `${alias} (${count})`;
    taken.add(nameKey(name));
    return [farmerId, name];
  });
  return Object.fromEntries(names);
}

/** What the farmer would lose if they were taken off the phone now. */
export function unsentWork({ outbox }: FarmerState): QueuedAction[] {
  return waitingActions(outbox).filter(({ kind }) => kind !== 'notify');
}

export function hasStepToDo({ pools, outbox }: FarmerState, nowMs: number): boolean {
  return Object.values(pools).some((pool) => isOwed(nextStep(pool, outbox, nowMs)));
}
