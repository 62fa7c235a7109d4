import { mkdir, readFile, stat } from 'node:fs/promises';
import { Refusal, type PhotoSize } from '@crop-pool/core';
import { ifPresent, removeTree, writeWhole } from './disk';
import type { PhotoKey, Shelf } from './layout';
import { render } from './render';

export async function makeCopy({ paths }: Shelf, key: PhotoKey, size: PhotoSize): Promise<Buffer> {
  const original = await ifPresent(readFile(paths.original(key)));
  if (!original) throw new Refusal('not_found');
  const copy = await render(original, size);
  await ifPresent(mkdir(paths.copies(key), { recursive: true }));
  await ifPresent(writeWhole(paths.copy(key, size), copy));
  if (await ifPresent(stat(paths.original(key)))) return copy;
  // The photo was removed meanwhile.
  await removeTree(paths.copies(key));
  throw new Refusal('not_found');
}
