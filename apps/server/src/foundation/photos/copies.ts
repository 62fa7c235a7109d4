import { mkdir, readFile, stat } from 'node:fs/promises';
import { Refusal, type PhotoSize } from '@crop-pool/core';
import type { FastifyBaseLogger } from 'fastify';
import { ifPresent, removeTree, writeWhole } from './disk';
import type { Layout, PhotoKey } from './layout';
import { isLarge, render } from './render';
import type { RenderQueue } from './render-queue';

export interface Copier {
  paths: Layout;
  queue: RenderQueue;
  log: FastifyBaseLogger;
}

export async function makeCopy(
  { paths, queue, log }: Copier,
  key: PhotoKey,
  size: PhotoSize,
): Promise<Buffer> {
  const original = paths.original(key);
  const copy = await queue.inTurn(key.poolId, async () =>
    queue.run(await isLarge(original), async () => render(await readFile(original), size)),
  );
  // A full disk must not keep a grader from a photo, since an ungraded sack costs them premium.
  await mkdir(paths.copies(key), { recursive: true })
    .then(() => writeWhole(paths.copy(key, size), copy))
    .catch((err: unknown) => log.warn({ err }, "a photo's copy could not be kept"));
  if (await ifPresent(stat(original))) return copy;
  // The photo was removed meanwhile.
  await removeTree(paths.copies(key));
  throw new Refusal('not_found');
}
