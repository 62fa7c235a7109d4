import { getRandomValues } from 'expo-crypto';

/** Not `getRandomBytes`, which can fall back to `Math.random` under a debugger. */
export function randomBytes(length: number): Uint8Array {
  return getRandomValues(new Uint8Array(length));
}
