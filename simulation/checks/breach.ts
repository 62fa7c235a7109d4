import { inspect, isDeepStrictEqual } from 'node:util';

export const INVARIANTS = {
  once: 'Every acknowledged action took effect exactly once, and every other is queued or visibly refused',
  time: 'Nothing took effect after its deadline, and stages only move forward',
  money: 'At most one bid is accepted, and shares sum to it and match a second implementation',
  ending: 'Every pool ends settled or cancelled, and all its phones end on the same state',
} as const;
export type Invariant = keyof typeof INVARIANTS;

export class Breach extends Error {
  constructor(invariant: Invariant, finding: string) {
    super(`${INVARIANTS[invariant]}.\nBut ${finding}.`);
  }
}

export function show(value: unknown): string {
  return inspect(value, { depth: 1, breakLength: Infinity });
}

const isNested = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null;

/** Names the first place where two unequal values differ. */
function difference(found: unknown, expected: unknown, path: string): string {
  if (isNested(found) && isNested(expected)) {
    const key = Object.keys({ ...expected, ...found }).find(
      (at) => !isDeepStrictEqual(found[at], expected[at]),
    );
    if (key) return difference(found[key], expected[key], `${path}.${key}`);
  }
  return `${path} is ${show(found)}, not ${show(expected)}`;
}

export function requireSame(invariant: Invariant, found: unknown, expected: unknown, what: string): void {
  if (!isDeepStrictEqual(found, expected)) throw new Breach(invariant, difference(found, expected, what));
}
