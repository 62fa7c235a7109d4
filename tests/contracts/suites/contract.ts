import { assert } from 'chai';

/**
 * What every implementation of a port must do, by title. A rig is the port with a hold on the world behind
 * it. The cases use no test runner, so that the same ones run under Jest, in Node and inside Chromium.
 */
export type Contract<Rig> = Record<string, (rig: Rig) => Promise<void>>;

export async function assertRejects(promise: Promise<unknown>) {
  const [{ status }] = await Promise.allSettled([promise]);
  assert.equal(status, 'rejected');
}

/** Every byte value, in a pattern that does not repeat with a buffer's size. Not valid UTF-8. */
export const SAMPLE = Uint8Array.from({ length: 40_000 }, (_, index) => (index * 7 + (index >> 8)) % 256);
