import type { Tasks } from './tasks';
import { cleanUploads, cleanUploadsOf, wipePhoto } from '../../sale/photos/clean-up';
import { removeTree } from '../../foundation/photos/disk';
import type { PhotoKey } from '../../foundation/photos/layout';

export interface PhotoJobs {
  remove_photo: PhotoKey;
  drop_uploads: { accountId: number };
  clean_photos: object;
}

export const PHOTO_TASKS: Tasks<PhotoJobs> = {
  remove_photo: ({ photos }, key) => wipePhoto(photos, key),
  async drop_uploads({ photos, clock }, { accountId }) {
    await cleanUploadsOf(photos, accountId, clock.nowMs());
    await removeTree(photos.paths.uploadsOf(accountId));
  },
  clean_photos: ({ photos, clock }) => cleanUploads(photos, clock.nowMs()),
};
