import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, concatBytes, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { GRADES, type Grade } from '../grading/grade-mix';

export interface Opening {
  qtyKg: number;
  grade: Grade;
  salt: string;
}

/** The part of a commitment that is no secret. */
export interface SealContext {
  poolId: string;
  farmerId: string;
  photoHash: string;
}

export function entrySalt(seed: Uint8Array, poolId: string, entryId: string): string {
  return bytesToHex(hmac(sha256, seed, utf8ToBytes(`${poolId}|${entryId}`.toLowerCase())));
}

function head({ poolId, farmerId }: SealContext): Uint8Array {
  return utf8ToBytes(`${poolId}|${farmerId}|`.toLowerCase());
}

function tail({ photoHash }: SealContext, grade: Grade, salt: string): Uint8Array {
  return utf8ToBytes(`|${grade}|${photoHash.toLowerCase()}|${salt.toLowerCase()}`);
}

/** SHA-256 of `poolId|farmerId|qty|grade|photoHash|salt`. */
export function commit(context: SealContext, { qtyKg, grade, salt }: Opening): string {
  const bytes = concatBytes(head(context), utf8ToBytes(String(qtyKg)), tail(context, grade, salt));
  return bytesToHex(sha256(bytes));
}

/** Looks for the quantity and grade behind a commitment, both ends of the range included. */
export function searchOpening(
  sealed: SealContext & { salt: string; commitment: string },
  fromKg: number,
  toKg: number,
): Opening | null {
  const { salt } = sealed;
  const wanted = hexToBytes(sealed.commitment);
  // The head fills the first block, so hashing it once saves a quarter of every try.
  const afterHead = sha256.create().update(head(sealed));
  const tails = GRADES.map((grade) => ({ grade, bytes: tail(sealed, grade, salt) }));
  const digest = new Uint8Array(sha256.outputLen);
  for (let qtyKg = fromKg; qtyKg <= toKg; qtyKg++) {
    const qty = utf8ToBytes(String(qtyKg));
    for (const { grade, bytes } of tails) {
      afterHead.clone().update(qty).update(bytes).digestInto(digest);
      if (digest.every((byte, index) => byte === wanted[index])) return { qtyKg, grade, salt };
    }
  }
  return null;
}
