import { FarmerError, type FilePort } from '@crop-pool/client';
import { createHash } from 'node:crypto';
import { asText, type NodeHttp } from './http';

/** A phone's lasting files in memory. They outlive each launch of the app. */
export interface MemoryFiles extends FilePort {
  values: Map<string, Uint8Array>;
  /** While true, no file can be added. */
  full: boolean;
  /** Puts a photo where a camera would leave it, and returns the `photoUri` to seal with. */
  capture(bytes: Uint8Array): string;
}

export function createMemoryFiles(http: Pick<NodeHttp, 'exchange'>): MemoryFiles {
  const values = new Map<string, Uint8Array>();
  const captured = new Map<string, Uint8Array>();

  function read(name: string): Uint8Array {
    const bytes = values.get(name);
    if (!bytes) throw new Error(`No file is named ${name}`);
    return bytes;
  }

  function write(name: string, bytes: Uint8Array): void {
    if (files.full) throw new FarmerError('storage_full');
    values.set(name, bytes);
  }

  const files: MemoryFiles = {
    values,
    full: false,
    capture(bytes) {
      const uri = `camera:${captured.size}`;
      captured.set(uri, bytes);
      return uri;
    },
    async keep(sourceUri, name) {
      const bytes = captured.get(sourceUri) ?? values.get(sourceUri.replace(/^memory:/, ''));
      if (!bytes) throw new FarmerError('photo_file_lost');
      write(name, bytes);
    },
    sizeBytes: async (name) => values.get(name)?.length ?? null,
    sha256: async (name) => createHash('sha256').update(read(name)).digest('hex'),
    uri: async (name) => `memory:${name}`,
    list: async () => [...values.keys()],
    remove: async (name) => void values.delete(name),
    upload(request, { name, startByte, endByte }, onSent) {
      const body = values.get(name)?.subarray(startByte, endByte);
      if (!body) return { response: Promise.reject(new Error(`No file is named ${name}`)), cancel() {} };
      const { response, cancel } = http.exchange(request, { body, onSent });
      return { response: response.then(asText), cancel };
    },
    download(request, name, onReceived) {
      const { response, cancel } = http.exchange(request, { onReceived });
      const saved = response.then((answer) => {
        if (answer.status !== 200) return asText(answer);
        write(name, answer.bytes);
        return { status: answer.status, headers: answer.headers, body: '' };
      });
      return { response: saved, cancel };
    },
  };
  return files;
}
