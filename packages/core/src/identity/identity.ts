import { ed25519 } from '@noble/curves/ed25519.js';
import { hmac } from '@noble/hashes/hmac.js';
import { sha512 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { entropyToMnemonic, mnemonicToSeed, mnemonicToSeedSync } from '@scure/bip39';
import { wordlist } from '@scure/bip39/wordlists/english.js';

// The library would build a table of points at first use, which holds Hermes up for as long as five signatures take
// without it. A window of 1 means no table.
ed25519.Point.BASE.precompute(1);

/** BIP-39: 128 bits make twelve words. */
export const PHRASE_ENTROPY_BYTES = 16;

export interface Identity {
  seed: Uint8Array;
  /** The Ed25519 public key in lowercase hex. */
  farmerId: string;
}

export function phraseFromEntropy(entropy: Uint8Array): string {
  return entropyToMnemonic(entropy, wordlist);
}

/** SLIP-0010, "Master key generation". */
function privateKey(seed: Uint8Array): Uint8Array {
  return hmac(sha512, utf8ToBytes('ed25519 seed'), seed).slice(0, 32);
}

export function identityFromSeed(seed: Uint8Array): Identity {
  return { seed, farmerId: bytesToHex(ed25519.getPublicKey(privateKey(seed))) };
}

/** Takes a cheap phone seconds, so it lets other work run every 10 ms. */
export function seedFromPhrase(phrase: string): Promise<Uint8Array> {
  return mnemonicToSeed(phrase);
}

/** For programs with no screen to hold up. */
export function identityFromPhrase(phrase: string): Identity {
  return identityFromSeed(mnemonicToSeedSync(phrase));
}

/** The label keeps a server from getting anything else signed by passing it off as a nonce. */
export function signInMessage(nonce: string): Uint8Array {
  return utf8ToBytes(`crop-pooling-bid/sign-in/v1|${nonce}`);
}

export function signNonce(seed: Uint8Array, nonce: string): string {
  return bytesToHex(ed25519.sign(signInMessage(nonce), privateKey(seed)));
}
