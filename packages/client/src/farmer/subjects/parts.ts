import type { Context } from '../../foundation/context';
import type { Vault } from '../identity/vault';
import type { Outbox } from '../outbox/outbox';
import type { Sender } from '../outbox/sender';
import type { PhotoStore } from '../photos/photo-store';
import type { Uploader } from '../photos/uploader';
import type { PoolCache } from '../pools/cache';
import type { PoolReader } from '../pools/reader';

/** What a subject has to work with. Each part is one farmer's, and reaches no other farmer's records or files. */
export interface FarmerParts extends Context {
  vault: Vault;
  outbox: Outbox;
  sender: Sender;
  cache: PoolCache;
  reader: PoolReader;
  photos: PhotoStore;
  uploader: Uploader;
}
