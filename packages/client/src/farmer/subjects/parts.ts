import type { Channel } from '../../foundation/net/answers';
import type { Lifetime } from '../../foundation/runtime/lifetime';
import type { Records } from '../../foundation/storage/records';
import type { Vault } from '../identity/vault';
import type { Outbox } from '../outbox/outbox';
import type { PhotoStore } from '../photos/photo-store';
import type { Uploader } from '../photos/uploader';
import type { PoolCache } from '../pools/cache';

/** What a subject has to work with. Each part is one farmer's, and reaches no other farmer's records or files. */
export interface FarmerParts {
  lifetime: Lifetime;
  records: Records;
  vault: Vault;
  channel: Channel;
  outbox: Outbox;
  cache: PoolCache;
  photos: PhotoStore;
  uploader: Uploader;
}
