import { readFile, unlink } from 'node:fs/promises';
import { Refusal, type PhotoSize } from '@crop-pool/core';
import type { FastifyBaseLogger } from 'fastify';
import pLimit from 'p-limit';
import type { Database } from '../db/database';
import { createSharedTasks } from '../shared-tasks';
import { makeCopy } from './copies';
import { ifPresent } from './disk';
import { layoutOf, type PhotoKey, type PhotoStorage } from './layout';
import { placeOriginal } from './originals';
import { createRenderQueue } from './render-queue';
import { checkUpload, type CheckedUpload, type PhotoClaim } from './verify';

export interface VerifiedPhoto {
  /** Call in the seal's transaction, after the entry is inserted. The photo is on the disk when it resolves. */
  storeOriginal(): Promise<void>;
  /** Call once the seal has committed. */
  deleteUpload(): void;
}

export interface PhotoStore extends PhotoStorage {
  /** Returns a refusal and does not throw it: a repeat of an applied seal has no upload left, and must still succeed. */
  verify(claim: PhotoClaim): Promise<VerifiedPhoto | Refusal>;
  /** A WebP copy, made now if need be. The caller decides who may see it. */
  copy(key: PhotoKey, size: PhotoSize): Promise<Buffer>;
  close(): Promise<void>;
}

export interface PhotoStoreOptions {
  db: Database;
  log: FastifyBaseLogger;
  photoDir: string;
}

export function openPhotoStore({ db, log, photoDir }: PhotoStoreOptions): PhotoStore {
  const paths = layoutOf(photoDir);
  const shared = createSharedTasks();
  const checkLimit = pLimit(8);
  const copier = { paths, log, queue: createRenderQueue() };
  let deletions: Promise<unknown> = Promise.resolve();

  function deleteUpload({ uploadPath, checkedPath }: CheckedUpload): void {
    const removal = Promise.all([ifPresent(unlink(uploadPath)), ifPresent(unlink(checkedPath))]).catch(
      (err: unknown) => log.warn({ err }, 'a sealed upload is left for the hourly clean-up'),
    );
    deletions = deletions.then(() => removal);
  }

  return {
    db,
    paths,
    async verify({ accountId, poolId, entryId, photoHash }) {
      const claim = { accountId, poolId, entryId, photoHash };
      const checked = await shared(JSON.stringify(claim), () =>
        ifPresent(checkLimit(checkUpload, paths, claim)),
      );
      if (!checked || checked instanceof Refusal) return checked ?? new Refusal('photo_missing');
      return {
        async storeOriginal() {
          const placed = await ifPresent(placeOriginal(paths, claim, checked.checkedPath));
          if (placed === null) throw new Refusal('photo_missing');
        },
        deleteUpload: () => deleteUpload(checked),
      };
    },
    async copy(key, size) {
      const path = paths.copy(key, size);
      return (await ifPresent(readFile(path))) ?? shared(path, () => makeCopy(copier, key, size));
    },
    close: async () => void (await deletions),
  };
}
