import { join, resolve } from 'node:path';
import type { PhotoSize } from '@crop-pool/core';
import type { Database } from '../db/database';

export interface PhotoKey {
  poolId: string;
  entryId: string;
}

/** The account is part of the key, so no farmer can name another's upload. */
export interface UploadKey extends PhotoKey {
  accountId: number;
}

/** Where each file is under the photo directory. Every id has passed its schema before it gets here. */
export interface Layout {
  pools: string;
  uploads: string;
  /** Inside `pools`, so that a backup of the originals carries the marks. */
  deletions: string;
  original(key: PhotoKey): string;
  copies(key: PhotoKey): string;
  copy(key: PhotoKey, size: PhotoSize): string;
  uploadsOf(accountId: number): string;
  /** One of an upload's files. */
  upload(key: UploadKey, ending: string): string;
}

/** The photo directory, and the database whose locks keep server processes from clashing in it. */
export interface PhotoStorage {
  paths: Layout;
  db: Database;
}

export function layoutOf(photoDir: string): Layout {
  const pools = resolve(photoDir, 'pools');
  const uploads = resolve(photoDir, 'uploads');
  const copies = ({ poolId, entryId }: PhotoKey): string => resolve(photoDir, 'copies', poolId, entryId);
  const uploadsOf = (accountId: number): string => join(uploads, String(accountId));
  return {
    pools,
    uploads,
    copies,
    uploadsOf,
    deletions: join(pools, 'deletions'),
    original: ({ poolId, entryId }) => join(pools, poolId, `${entryId}.jpg`),
    copy: (key, size) => join(copies(key), `${size}.webp`),
    upload: (key, ending) => join(uploadsOf(key.accountId), `${key.poolId}.${key.entryId}.${ending}`),
  };
}
