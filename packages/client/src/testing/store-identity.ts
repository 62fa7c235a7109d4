import type { KeyValueStore } from '../api/ports';
import { farmerStore } from '../device/farmer-storage';
import { withFormatStamp } from '../device/formats/migrate';
import { newVaultRecord, VAULT, type NewVault } from '../farmer/identity/vault';

/** Puts a farmer on a phone whose app is closed, without the slow derivation of their key. */
export function storeIdentity(store: KeyValueStore, identity: NewVault, pin: string) {
  farmerStore(withFormatStamp(store), identity.farmerId).set(
    VAULT.key,
    JSON.stringify(newVaultRecord(identity, pin)),
  );
}
