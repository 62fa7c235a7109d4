import { fields, type Identity } from '@crop-pool/core';
import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import * as z from 'zod';
import { defineRecord, type Records } from '../../foundation/storage/records';

const vaultRecord = z.object({
  phrase: z.string(),
  /** Kept beside the phrase because deriving it takes a cheap phone a second or more. */
  seed: z.hex().length(128),
  farmerId: fields.farmerId,
  alias: z.string(),
  /** The server has known this identity, so a sign-in must never register it as new. */
  registered: z.boolean(),
  /** Lets a restored server tell a lost farmer from a deleted one. Null once this phone has heard of a deletion. */
  registeredAtMs: fields.timeMs.nullish(),
  /** The latest restore of the server that this farmer's data here has been prepared for. */
  restoredAtMs: fields.timeMs.nullish(),
  /** Deletion was asked for here, and its answer has not arrived. */
  erasing: z.boolean(),
  pinHash: fields.hash,
});
type VaultRecord = z.output<typeof vaultRecord>;

export const VAULT = defineRecord('vault', vaultRecord);

// No slow hash could protect six digits. The keystore guards the store, and the lockout guards the PIN.
function hashPin(seed: Uint8Array, pin: string): string {
  return bytesToHex(hmac(sha256, seed, utf8ToBytes(`pin|${pin}`)));
}

export type NewVault = Identity &
  Pick<VaultRecord, 'phrase' | 'alias' | 'registered' | 'registeredAtMs' | 'restoredAtMs'>;

export function newVaultRecord({ seed, ...rest }: NewVault, pin: string): VaultRecord {
  return { ...rest, seed: bytesToHex(seed), erasing: false, pinHash: hashPin(seed, pin) };
}

/** The farmer's identity as this phone keeps it. */
export class Vault {
  readonly seed: Uint8Array;

  constructor(
    private readonly records: Records,
    public record: VaultRecord,
  ) {
    this.seed = hexToBytes(record.seed);
  }

  hasPin(pin: string): boolean {
    return hashPin(this.seed, pin) === this.record.pinHash;
  }

  setPin(pin: string): void {
    const record = { ...this.record, pinHash: hashPin(this.seed, pin) };
    this.records.saveOrThrow(VAULT, record);
    this.record = record;
  }

  update(changes: Partial<Omit<VaultRecord, 'phrase' | 'seed' | 'farmerId' | 'pinHash'>>): void {
    this.record = { ...this.record, ...changes };
    this.records.saveOrRetryLater(VAULT, this.record);
  }
}
