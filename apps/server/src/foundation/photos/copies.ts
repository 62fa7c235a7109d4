import { mkdir, readFile, stat } from 'node:fs/promises';
import { Refusal, type PhotoSize } from '@crop-pool/core';
import type { FastifyBaseLogger } from 'fastify';
import { ifPresent, removeTree, writeWhole } from './disk';
import type { Layout, PhotoKey } from './layout';
import { render } from './render';

export async function makeCopy(
  paths: Layout,
  key: PhotoKey,
  size: PhotoSize,
  log: FastifyBaseLogger,
): Promise<Buffer> {
  const original = await ifPresent(readFile(paths.original(key)));
  if (!original) throw new Refusal('not_found');
  const copy = await render(original, size);
  // A full disk must not keep a grader from a photo, since an ungraded sack costs them premium.
  await mkdir(paths.copies(key), { recursive: true })
    .then(() => writeWhole(paths.copy(key, size), copy))
    .catch((err: unknown) => log.warn({ err }, "a photo's copy could not be kept"));
  if (await ifPresent(stat(paths.original(key)))) return copy;
  // The photo was removed meanwhile.
  await removeTree(paths.copies(key));
  throw new Refusal('not_found');
}
