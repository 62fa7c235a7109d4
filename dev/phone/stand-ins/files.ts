import { FarmerError, type FilePort } from '@crop-pool/client';
import { bytesToHex } from '@noble/hashes/utils.js';
import { createStore, del, get, keys, set } from 'idb-keyval';
import { receiveBlob, sendBlob } from './blob-transfers';

/** Lasting files, as blobs in an IndexedDB database of the phone's own. */
export function createFiles(phoneName: string): FilePort {
  const store = createStore(phoneName, 'files');
  const uris = new Map<string, string>();

  async function read(name: string): Promise<Blob> {
    const blob = await get<Blob>(name, store);
    if (!blob) throw new Error(`There is no file named ${name}.`);
    return blob;
  }

  function forgetUri(name: string): void {
    URL.revokeObjectURL(uris.get(name) ?? '');
    uris.delete(name);
  }

  async function write(name: string, blob: Blob): Promise<void> {
    await set(name, blob, store);
    forgetUri(name);
  }

  return {
    async keep(sourceUri, name) {
      const source = await fetch(sourceUri).catch((cause: unknown) => {
        throw new FarmerError('photo_file_lost', { cause });
      });
      await write(name, await source.blob());
    },
    sizeBytes: async (name) => (await get<Blob>(name, store))?.size ?? null,
    async sha256(name) {
      const bytes = await (await read(name)).arrayBuffer();
      return bytesToHex(new Uint8Array(await crypto.subtle.digest('SHA-256', bytes)));
    },
    async uri(name) {
      const blob = await read(name);
      const uri = uris.get(name) ?? URL.createObjectURL(blob);
      uris.set(name, uri);
      return uri;
    },
    list: () => keys<string>(store),
    async remove(name) {
      await del(name, store);
      forgetUri(name);
    },
    upload: (request, { name, startByte, endByte }, onProgress) =>
      sendBlob(request, async () => (await read(name)).slice(startByte, endByte), onProgress),
    download: (request, name, onProgress) => receiveBlob(request, (blob) => write(name, blob), onProgress),
  };
}
