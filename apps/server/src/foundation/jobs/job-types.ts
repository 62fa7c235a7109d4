import type { Stage } from '@crop-pool/core';

/** What a notification is about: a stage or round that has begun, a new proposal, or `confirm` for the wait. */
export interface News {
  poolId: string;
  topic: Exclude<Stage, 'seal'> | 'confirm' | 'new_round' | 'proposal';
}

export interface PushAttempt extends News {
  /** How many earlier attempts were made to reach these phones. */
  retries: number;
}

/** Payloads are stored, so a job that an earlier release queued must still run. */
export interface JobPayloads {
  pool_due: { poolId: string };
  sweep: object;
  clean_photos: object;
  remove_photo: { poolId: string; entryId: string };
  drop_uploads: { accountId: number };
  mark_deletion: { name: string; deletedAtMs: number };
  push_news: News;
  push_batch: PushAttempt & { tokenIds: number[] };
  push_receipts: PushAttempt & {
    sentAtMs: number;
    tickets: { tokenId: number; receiptId: string }[];
    /** How many times the receipts will have been asked for, this job included. */
    looks: number;
  };
  copy_photos: { poolId: string; fromSeat: number };
}

export type JobName = keyof JobPayloads;

/** Lower runs first. */
export const JOB_PRIORITIES: Record<JobName, number> = {
  pool_due: 0,
  sweep: 0,
  clean_photos: 0,
  remove_photo: 1,
  drop_uploads: 1,
  mark_deletion: 1,
  push_news: 2,
  push_batch: 2,
  push_receipts: 2,
  copy_photos: 10,
};
