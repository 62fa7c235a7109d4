import { FarmerError } from '../../api/farmer-error';

/** Asking again would get the same answer. Any other error is worth another try. */
export class FinalFailure extends FarmerError {}

export class TemporaryFailure extends FarmerError {
  constructor(
    code: FarmerError['code'],
    readonly retryAfterMs: number,
  ) {
    super(code);
  }
}

export function codeOf(error: unknown): FarmerError['code'] {
  return error instanceof FarmerError ? error.code : 'unexpected';
}
