import { FarmerError, type FilePort } from '@crop-pool/client';
import { HOUR_MS } from '@crop-pool/core';
import BlobUtil from 'react-native-blob-util';
import { discard, toPath, toUri, type Folders } from './folders';
import { headOf, transfer } from './transfer';

const { fs } = BlobUtil;

// The caller watches for stalls. The library's one-minute timeout would cut off a slice that is still uploading over 2G.
const OPTIONS = { timeout: HOUR_MS };

/** On a full iPhone the library writes a short file and reports success. */
async function assertWhole(path: string, sizeBytes: number): Promise<void> {
  const { size } = await fs.stat(path);
  if (size !== sizeBytes) throw new Error(`Only ${size} of ${sizeBytes} bytes were written.`);
}

export function createFiles(folders: Folders): FilePort {
  const pathOf = async (name: string): Promise<string> => `${await folders.lasting()}/${name}`;

  async function withScratch<Result>(work: (path: string) => Promise<Result>): Promise<Result> {
    const path = await folders.scratchPath();
    return work(path).finally(() => discard(path));
  }

  /** A file gets its final name by a rename, so that a half-written one is never read. */
  async function putInPlace(path: string, name: string): Promise<void> {
    const target = await pathOf(name);
    // iOS refuses to move onto a file.
    await discard(target);
    await fs.mv(path, target);
  }

  return {
    keep: (sourceUri, name) =>
      withScratch(async (path) => {
        const source = toPath(sourceUri);
        if (!(await fs.exists(source))) throw new FarmerError('photo_file_lost');
        await fs.cp(source, path);
        await putInPlace(path, name);
      }),
    async sizeBytes(name) {
      const path = await pathOf(name);
      return (await fs.exists(path)) ? (await fs.stat(path)).size : null;
    },
    sha256: async (name) => fs.hash(await pathOf(name), 'sha256'),
    uri: async (name) => toUri(await pathOf(name)),
    list: async () => fs.ls(await folders.lasting()),
    remove: async (name) => discard(await pathOf(name)),

    upload: ({ method, url, headers }, { name, startByte, endByte }, onProgress) =>
      transfer((send) =>
        withScratch(async (path) => {
          await fs.slice(await pathOf(name), path, startByte, endByte);
          await assertWhole(path, endByte - startByte);
          const answer = await send(() =>
            BlobUtil.config(OPTIONS)
              .fetch(method, url, headers, BlobUtil.wrap(path))
              .uploadProgress((sentBytes) => onProgress(sentBytes)),
          );
          return { ...headOf(answer), body: await answer.text() };
        }),
      ),

    download: ({ method, url, headers }, name, onProgress) =>
      transfer((send) =>
        withScratch(async (path) => {
          const answer = await send(() =>
            BlobUtil.config({ ...OPTIONS, path })
              .fetch(method, url, headers)
              .progress((receivedBytes) => onProgress(receivedBytes)),
          );
          const head = headOf(answer);
          if (head.status !== 200) return { ...head, body: await fs.readFile(path, 'utf8') };
          const { 'content-length': length, 'content-encoding': encoding } = head.headers;
          if (length && !encoding) await assertWhole(path, Number(length));
          await putInPlace(path, name);
          return { ...head, body: '' };
        }),
      ),
  };
}
