import { mkdir, readFile, unlink } from 'node:fs/promises';
import { Refusal, type PhotoSize } from '@crop-pool/core';
import pLimit from 'p-limit';
import type { Work } from '../../sale/stages/change-pools';
import type { Services } from '../services/services';
import { makeCopy } from './copies';
import { ifPresent, syncDir } from './disk';
import { layoutOf, type PhotoKey, type Shelf } from './layout';
import { placeOriginal } from './originals';
import { checkUpload, type CheckedUpload, type PhotoClaim } from './verify';

export interface VerifiedPhoto {
  /** Call in the seal's transaction, after the entry is inserted. The photo is on the disk when it resolves. */
  keep(work: Work): Promise<void>;
}

export interface PhotoStore extends Shelf {
  /** Returns its refusal, since a repeat of an applied seal must get past it. */
  verify(claim: PhotoClaim): Promise<VerifiedPhoto | Refusal>;
  /** A WebP copy, made now if need be. The caller decides who may see it. */
  copy(key: PhotoKey, size: PhotoSize): Promise<Buffer>;
  close(): Promise<void>;
}

export interface PhotoStoreOptions extends Pick<Services, 'db' | 'log'> {
  photoDir: string;
}

/** Runs so many tasks at a time. A caller whose task is already under way shares its result. */
function workbench<Result>(atOnce: number): (name: string, task: () => Promise<Result>) => Promise<Result> {
  const limit = pLimit(atOnce);
  const underWay = new Map<string, Promise<Result>>();
  return (name, task) => {
    const result = underWay.get(name) ?? limit(task).finally(() => underWay.delete(name));
    underWay.set(name, result);
    return result;
  };
}

export async function openPhotoStore({ db, log, photoDir }: PhotoStoreOptions): Promise<PhotoStore> {
  const shelf: Shelf = { db, paths: layoutOf(photoDir) };
  await mkdir(shelf.paths.pools, { recursive: true });
  await syncDir(photoDir);
  const checking = workbench<CheckedUpload | Refusal | null>(8);
  const copying = workbench<Buffer>(2);
  let tidied: Promise<unknown> = Promise.resolve();

  function tidy({ uploadPath, checkedPath }: CheckedUpload): void {
    const removal = Promise.all([ifPresent(unlink(uploadPath)), ifPresent(unlink(checkedPath))]).catch(
      (err: unknown) => log.warn({ err }, 'a sealed upload is left for the hourly clean-up'),
    );
    tidied = tidied.then(() => removal);
  }

  return {
    ...shelf,
    async verify({ accountId, poolId, entryId, photoHash }) {
      const claim = { accountId, poolId, entryId, photoHash };
      const checked = await checking(JSON.stringify(claim), () => ifPresent(checkUpload(shelf, claim)));
      if (!checked || checked instanceof Refusal) return checked ?? new Refusal('photo_missing');
      return {
        async keep(work) {
          const placed = await ifPresent(placeOriginal(shelf, claim, checked.checkedPath));
          if (placed === null) throw new Refusal('photo_missing');
          work.afterCommit(() => tidy(checked));
        },
      };
    },
    async copy(key, size) {
      const path = shelf.paths.copy(key, size);
      return (await ifPresent(readFile(path))) ?? copying(path, () => makeCopy(shelf, key, size, log));
    },
    close: async () => void (await tidied),
  };
}
