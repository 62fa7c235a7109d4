export interface Weighing {
  recordedKg: number | null;
  confirmedKg: number | null;
}

/** Above 110% of the promise a weight is more likely a slip of the thumb, and it would cut every other share. */
export function isUnusuallyHeavy(deliveredKg: number, revealedKg: number): boolean {
  return 10 * deliveredKg > 11 * revealedKg;
}

export function awaitsConfirmation({ recordedKg, confirmedKg }: Weighing): boolean {
  return recordedKg !== null && recordedKg !== confirmedKg;
}

/** An entry with no confirmed weight counts as promised until the pool settles, and as nothing after. */
export function countedKg(entry: { revealedKg: number; confirmedKg: number | null }, final: boolean): number {
  return entry.confirmedKg ?? (final ? 0 : entry.revealedKg);
}
