import { identityFromSeed, PHRASE_ENTROPY_BYTES, phraseFromEntropy, type Identity } from '@crop-pool/core';
import { ed25519 } from '@noble/curves/ed25519.js';
import { pbkdf2Sync, randomBytes } from 'node:crypto';

/** Every scripted farmer's. */
// Core turns this table off for phones. A process that plays thousands of farmers gains by it.
ed25519.Point.BASE.precompute(6);

export const PIN = '2468';

export function newPhrase(): string {
  return phraseFromEntropy(randomBytes(PHRASE_ENTROPY_BYTES));
}

/** Core's `identityFromPhrase` with Node's own PBKDF2, since scripts make farmers by the thousand. */
export function identityOf(phrase: string): Identity {
  // BIP-39, "From mnemonic to seed".
  return identityFromSeed(pbkdf2Sync(phrase, 'mnemonic', 2048, 64, 'sha512'));
}
