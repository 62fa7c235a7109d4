import type { ProblemCode } from '@crop-pool/core';

/** Failures found on the phone. They share one list of wordings with the server's `ProblemCode`. */
export const LOCAL_PROBLEMS = [
  'offline',
  'storage_full',
  'photo_file_lost',
  'wrong_pin',
  'locked_out',
  'other_identity',
  'opening_not_found',
  'too_many_farmers',
  'deletion_unconfirmed',
  'update_app',
  /** An error that the app's code did not expect. */
  'unexpected',
] as const;
export type LocalProblem = (typeof LOCAL_PROBLEMS)[number];

export class FarmerError extends Error {
  /** A newer server may send a code that is in neither list. */
  readonly code: ProblemCode | LocalProblem | (string & {});

  constructor(code: FarmerError['code'], options?: ErrorOptions) {
    super(code, options);
    this.name = 'FarmerError';
    this.code = code;
  }
}
