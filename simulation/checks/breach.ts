import { inspect, isDeepStrictEqual } from 'node:util';

export const INVARIANTS = {
  once: 'Every acknowledged action took effect exactly once, and every other is queued or visibly refused',
  time: 'Nothing took effect after its deadline, and within a round stages only move forward',
  choice: 'A choice that a farmer has changed is not sent, and never overrides the new one',
  secrecy: 'Neither the server nor a neighbour can read a quantity before reveal',
  money: 'Shares and payouts match a second implementation, on the server and on every phone',
  weight: 'A weight that was recorded and witnessed on phones that reconnect within the wait is paid',
  requests: 'No phone sends requests without bound',
  ending: 'Every pool ends settled or cancelled, and all its phones end on the same state',
} as const;
export type Invariant = keyof typeof INVARIANTS;

export class Breach extends Error {
  constructor(invariant: Invariant, finding: string) {
    super(`${INVARIANTS[invariant]}.\nBut ${finding}.`);
  }
}

export function show(value: unknown): string {
  return inspect(value, { depth: 3, breakLength: Infinity });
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
