// An opening copy is an entry's opening, encrypted to one neighbour, whose phone can then reveal the entry for an
// owner who has no signal. docs/protocol.md gives the format, and vectors/opening-copies.json has examples.
import { chacha20poly1305 } from '@noble/ciphers/chacha.js';
import { x25519 } from '@noble/curves/ed25519.js';
import { hkdf } from '@noble/hashes/hkdf.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, concatBytes, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { LIMITS } from '../constants/limits';
import { MINUTE_MS } from '../constants/time';
import { GRADES } from '../grading/grade-mix';
import type { Opening } from './commitment';

/** How long into reveal the server keeps the copies back, so that the owner's own phone goes first. */
export const OWNER_FIRST_MS = 10 * MINUTE_MS;

const KEY_BYTES = 32;
const TAG_BYTES = 16;
/** Every opening has this length, so a copy's size says nothing of the quantity. */
const OPENING = { gradeAt: 4, saltAt: 5, bytes: 37 };
export const OPENING_COPY_BYTES = KEY_BYTES + OPENING.bytes + TAG_BYTES;

export interface OpeningKeys {
  secretKey: Uint8Array;
  /** The X25519 public key in lowercase hex. */
  openingKey: string;
}

/** The entry that a copy is for. It decrypts under no other. */
export interface SealedEntry {
  poolId: string;
  commitment: string;
}

function keysOf(secretKey: Uint8Array): OpeningKeys {
  return { secretKey, openingKey: bytesToHex(x25519.getPublicKey(secretKey)) };
}

/** A farmer's keys in one pool. Nothing links them to the same farmer's keys in another. */
export function openingKeys(seed: Uint8Array, poolId: string): OpeningKeys {
  const info = utf8ToBytes(`crop-pooling-bid/opening-key/v1|${poolId}`);
  return keysOf(hkdf(sha256, seed, undefined, info, KEY_BYTES));
}

/** For one copy only. It is half of the work of encrypting, so a phone draws between this and `encryptOpening`. */
export function oneTimeKeys(randomBytes: (length: number) => Uint8Array): OpeningKeys {
  return keysOf(randomBytes(KEY_BYTES));
}

function cipherOf(
  { poolId, commitment }: SealedEntry,
  sharedSecret: Uint8Array,
  oneTimeKey: Uint8Array,
  openingKey: string,
): ReturnType<typeof chacha20poly1305> {
  const info = utf8ToBytes(`crop-pooling-bid/opening-copy/v1|${poolId}|${commitment}`);
  const key = hkdf(sha256, sharedSecret, concatBytes(oneTimeKey, hexToBytes(openingKey)), info, KEY_BYTES);
  // The key encrypts one message only, so the nonce can be zero.
  return chacha20poly1305(key, new Uint8Array(12));
}

function packOpening({ qtyKg, grade, salt }: Opening): Uint8Array {
  const bytes = concatBytes(new Uint8Array(OPENING.gradeAt), utf8ToBytes(grade), hexToBytes(salt));
  new DataView(bytes.buffer).setUint32(0, qtyKg);
  return bytes;
}

function unpackOpening(bytes: Uint8Array): Opening | null {
  const qtyKg = new DataView(bytes.buffer, bytes.byteOffset).getUint32(0);
  const grade = GRADES.find((letter) => letter.charCodeAt(0) === bytes[OPENING.gradeAt]);
  const salt = bytesToHex(bytes.subarray(OPENING.saltAt));
  return grade && qtyKg >= 1 && qtyKg <= LIMITS.qtyKg ? { qtyKg, grade, salt } : null;
}

/** The copy in hex. Null if the neighbour's key is one of the few that would let anyone read it. */
export function encryptOpening(
  entry: SealedEntry,
  opening: Opening,
  openingKey: string,
  oneTime: OpeningKeys,
): string | null {
  const oneTimeKey = hexToBytes(oneTime.openingKey);
  let sharedSecret: Uint8Array;
  try {
    sharedSecret = x25519.getSharedSecret(oneTime.secretKey, hexToBytes(openingKey));
  } catch {
    return null;
  }
  const encrypted = cipherOf(entry, sharedSecret, oneTimeKey, openingKey).encrypt(packOpening(opening));
  return bytesToHex(concatBytes(oneTimeKey, encrypted));
}

/** Null if the copy is damaged, or was made for another entry or another neighbour. */
export function decryptOpening(entry: SealedEntry, copy: string, keys: OpeningKeys): Opening | null {
  try {
    const bytes = hexToBytes(copy);
    const oneTimeKey = bytes.subarray(0, KEY_BYTES);
    const sharedSecret = x25519.getSharedSecret(keys.secretKey, oneTimeKey);
    const cipher = cipherOf(entry, sharedSecret, oneTimeKey, keys.openingKey);
    return unpackOpening(cipher.decrypt(bytes.subarray(KEY_BYTES)));
  } catch {
    return null;
  }
}
