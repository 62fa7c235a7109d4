import { unlockAbandonedJobs, type JobHandlers } from '../../foundation/jobs/runner';
import { writeDeletionMark } from '../../foundation/photos/deletion-marks';
import { expirePhotos } from '../../sale/actions/expire-photos';
import { advanceDuePools, onPoolDue } from '../../sale/stages/deadlines';
import { cleanUploads, deletePhotoFiles, dropUploads } from '../../sale/photos/clean-up';
import { copyPhotos } from '../../sale/photos/copies';
import { checkReceipts, sendNews, sendBatch } from '../../sale/push/send';
import { deleteExpiredNonces } from '../../subjects/accounts/sign-in';

export const JOB_HANDLERS: JobHandlers = {
  pool_due: onPoolDue,
  async sweep(services) {
    await unlockAbandonedJobs(services);
    await deleteExpiredNonces(services);
    await services.limiter.deleteExpiredCounts();
    await advanceDuePools(services);
  },
  async clean_photos(services) {
    await expirePhotos(services);
    await cleanUploads(services);
  },
  remove_photo: ({ photos }, key) => deletePhotoFiles(photos, key),
  drop_uploads: dropUploads,
  mark_deletion: ({ photos }, mark) => writeDeletionMark(photos.paths, mark),
  push_news: sendNews,
  push_batch: sendBatch,
  push_receipts: checkReceipts,
  copy_photos: copyPhotos,
};

export const CRONTAB = `
* * * * * sweep ?max=1
17 * * * * clean_photos ?max=1
`;
