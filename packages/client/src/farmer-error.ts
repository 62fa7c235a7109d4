import type { ProblemCode } from '@crop-pool/core';
import type { LocalProblem } from './state';

export class FarmerError extends Error {
  /** A newer server may send a code that is in neither list. */
  readonly code: ProblemCode | LocalProblem | (string & {});

  constructor(code: FarmerError['code'], options?: ErrorOptions) {
    super(code, options);
    this.name = 'FarmerError';
    this.code = code;
  }
}
