import type { Identity } from '@crop-pool/core';
import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import type { Records } from '../storage/records';
import { SLOTS, type VaultRecord } from '../storage/slots';

// No slow hash could protect six digits. The keystore guards the store, and the lockout guards the PIN.
function hashPin(seed: Uint8Array, pin: string): string {
  return bytesToHex(hmac(sha256, seed, utf8ToBytes(`pin|${pin}`)));
}

export type NewVault = Identity & Pick<VaultRecord, 'phrase' | 'alias' | 'registered'>;

/** The farmer's identity as this phone keeps it. */
export class Vault {
  readonly seed: Uint8Array;

  constructor(
    private readonly records: Records,
    public record: VaultRecord,
  ) {
    this.seed = hexToBytes(record.seed);
  }

  static create(records: Records, { seed, ...rest }: NewVault, pin: string): Vault {
    const record = { ...rest, seed: bytesToHex(seed), erasing: false, pinHash: hashPin(seed, pin) };
    records.save(SLOTS.vault, record);
    return new Vault(records, record);
  }

  hasPin(pin: string): boolean {
    return hashPin(this.seed, pin) === this.record.pinHash;
  }

  setPin(pin: string): void {
    const record = { ...this.record, pinHash: hashPin(this.seed, pin) };
    this.records.save(SLOTS.vault, record);
    this.record = record;
  }

  note(changes: Partial<Pick<VaultRecord, 'alias' | 'registered' | 'erasing'>>): void {
    this.record = { ...this.record, ...changes };
    this.records.saveWhenPossible(SLOTS.vault, this.record);
  }
}
