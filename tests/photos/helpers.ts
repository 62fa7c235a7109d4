import { hash, randomBytes, randomUUID } from 'node:crypto';
import { readdir, readFile, stat } from 'node:fs/promises';
import { request } from 'node:http';
import { join } from 'node:path';
import { photoPath, uploadPath, UPLOADS_PATH, type PhotoSize } from '@crop-pool/core';
import { creationHeaders, patchHeaders, TUS_HEADERS, type Actor, type ApiFarmer } from '../../dev/kit';
import { expect, startServer, test as base, type TestServer } from '../support/server';

export { expect };

/** `twin` is a second server on the same database and photo directory. */
export const test = base.extend<{ twin: TestServer }>({
  async twin({ databaseUrl, photoDir }, use) {
    const twin = await startServer(databaseUrl, photoDir);
    await use(twin);
    await twin.close();
  },
});

/** One photo's upload and seal, request by request. */
export function uploadOf(farmer: Actor, poolId: string, photo: Buffer, entryId: string = randomUUID()) {
  const path = uploadPath(poolId, entryId);
  const sealInput = {
    poolId,
    entryId,
    photoHash: hash('sha256', photo),
    commitment: hash('sha256', entryId),
  };
  const head = () => farmer.fetch(path, { method: 'HEAD', headers: TUS_HEADERS });
  return {
    entryId,
    path,
    sealInput,
    head,
    original: `pools/${poolId}/${entryId}.jpg`,
    by: (other: Actor) => uploadOf(other, poolId, photo, entryId),
    offset: async () => Number((await head()).headers.get('upload-offset')),
    create: (firstBytes = photo.length, headers: Record<string, string> = {}) =>
      farmer.fetch(UPLOADS_PATH, {
        method: 'POST',
        body: new Uint8Array(photo.subarray(0, firstBytes)),
        headers: { ...creationHeaders(poolId, entryId, photo.length), ...headers },
      }),
    patch: (offset: number, bytes = photo.subarray(offset)) =>
      farmer.fetch(path, {
        method: 'PATCH',
        body: new Uint8Array(bytes),
        headers: patchHeaders(offset),
      }),
    /** A PATCH that announces the rest of the photo, and sends only what the test writes to it. */
    openPatch(offset: number) {
      const sending = request(farmer.url + path, {
        method: 'PATCH',
        headers: {
          ...patchHeaders(offset),
          authorization: `Bearer ${farmer.token}`,
          'content-length': photo.length - offset,
        },
      });
      const status = new Promise((resolve) => {
        sending
          .on('response', (answer) => resolve(answer.resume().statusCode))
          .on('error', () => resolve('cut'));
      });
      return {
        status,
        write: (bytes: Buffer) => new Promise((resolve) => sending.write(bytes, resolve)),
        cut: () => sending.destroy(),
      };
    },
    seal: (requestId?: string) => farmer.send('seal', sealInput, requestId),
  };
}

export const junk = (length: number) => randomBytes(length);

export async function refusalOf(answer: Promise<Response>) {
  const response = await answer;
  return `${response.status} ${(await response.json()).code}`;
}

/** Every photo, copy or upload whose path holds `part`. */
export async function filesOf({ photoDir }: TestServer, part = ''): Promise<string[]> {
  const walk = async (dir: string): Promise<string[]> => {
    const entries = await readdir(join(photoDir, dir), { withFileTypes: true }).catch(() => []);
    const found = entries.map((each) =>
      each.isFile() ? [join(dir, each.name)] : walk(join(dir, each.name)),
    );
    return (await Promise.all(found)).flat();
  };
  return (await walk('')).filter((path) => path.includes(part) && !path.startsWith('pools/database-')).sort();
}

/** Read from the disk, since asking the server would end the request in progress. */
export async function bytesOnDisk(server: TestServer, entryId: string) {
  return (await stat(join(server.photoDir, (await filesOf(server, entryId))[0]!))).size;
}

export async function hashOnDisk(server: TestServer, path: string) {
  return hash('sha256', await readFile(join(server.photoDir, path)));
}

/** Waits until no job is running or due. */
export async function jobsDone(server: TestServer) {
  const due = () => server.rows('select task_identifier from graphile_worker.jobs where run_at <= now()');
  await expect.poll(due, { intervals: [25] }).toEqual([]);
}

export async function cleanUp(server: TestServer) {
  await server.rows(`select graphile_worker.add_job('clean_photos')`);
  await jobsDone(server);
}

export async function entryOf(owner: ApiFarmer, poolId: string) {
  const { id, sackId } = (await owner.view(poolId)).myEntry!;
  const fetchAs = (viewer: Actor, size: PhotoSize = 'list') => viewer.fetch(photoPath(poolId, sackId, size));
  return {
    id,
    sackId,
    fetchAs,
    statusFor: (...viewers: Actor[]) =>
      Promise.all(viewers.map(async (each) => (await fetchAs(each)).status)),
  };
}
