import type { KeyValueStore, StoragePort } from '@crop-pool/client';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import * as SecureStore from 'expo-secure-store';
import { createMMKV, deleteMMKV, existsMMKV, type MMKV } from 'react-native-mmkv';
import { randomBytes } from './random';

// These names are a stored format: a later release must go on finding them.
const KEY_NAME = 'vault-key-1';
const LABEL_ID = 'vault-label-1';
const VAULT_PREFIX = 'vault-1-';
const RESERVE_PREFIX = 'reserve:';

// The background task reads the key while the phone is locked.
const KEYSTORE = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Under a wrong key MMKV shows an empty store and writes over the data, so each key has a file of its own. */
function vaultId(key: string): string {
  return VAULT_PREFIX + bytesToHex(sha256(utf8ToBytes(key))).slice(0, 16);
}

function newKey(): string {
  // MMKV takes the key's first 32 characters as its bytes, and base64 fits the most randomness into them.
  const key = btoa(String.fromCharCode(...randomBytes(24)));
  SecureStore.setItem(KEY_NAME, key, KEYSTORE);
  return key;
}

function asStore(vault: MMKV): KeyValueStore {
  return {
    get: (key) => vault.getString(key),
    set: (key, value) => vault.set(key, value),
    remove(key) {
      if (!vault.remove(key) && vault.contains(key)) throw new Error(`Could not remove "${key}".`);
    },
    keys: () => vault.getAllKeys(),
  };
}

/** MMKV takes a whole page of disk for the label when it makes it, and needs no more until that is nearly full. */
function asReserve(label: () => MMKV): KeyValueStore {
  const store = (): KeyValueStore => asStore(label());
  return {
    get: (key) => store().get(RESERVE_PREFIX + key),
    set: (key, value) => store().set(RESERVE_PREFIX + key, value),
    remove: (key) => store().remove(RESERVE_PREFIX + key),
    keys: () =>
      store()
        .keys()
        .flatMap((key) => (key.startsWith(RESERVE_PREFIX) ? key.slice(RESERVE_PREFIX.length) : [])),
  };
}

export function createStorage(): StoragePort {
  // An unencrypted store that holds the vault's id. An id with no key means a lost key, not a first launch.
  const label = (): MMKV => createMMKV({ id: LABEL_ID, recoveryStrategy: 'recover-on-error' });
  let vault: MMKV | undefined;

  return {
    reserve: asReserve(label),

    // Nothing is awaited here, so two callers cannot each make a key.
    async open() {
      if (vault) return asStore(vault);
      const labels = label();
      const labelledId = labels.getString('id');
      let key = SecureStore.getItem(KEY_NAME, KEYSTORE);
      if (key === null || !existsMMKV(vaultId(key))) {
        if (labelledId !== undefined && existsMMKV(labelledId)) return 'key_lost';
        key = newKey();
      }
      const id = vaultId(key);
      if (labelledId !== id) labels.set('id', id);
      vault = createMMKV({
        id,
        encryptionKey: key,
        encryptionType: 'AES-256',
        recoveryStrategy: 'recover-on-error',
      });
      return asStore(vault);
    },

    async destroy() {
      const labels = label();
      const labelledId = labels.getString('id');
      // Deleting an open store frees memory that MMKV reads again at the next foreground, and crashes the app.
      if (vault) vault.clearAll();
      else if (labelledId !== undefined) deleteMMKV(labelledId);
      vault = undefined;
      labels.remove('id');
      await SecureStore.deleteItemAsync(KEY_NAME, KEYSTORE);
    },
  };
}
