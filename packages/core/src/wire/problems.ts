import * as z from 'zod';
import { LIMITS } from '../constants/limits';

interface ProblemRule {
  status: number;
  /** Whether the same request can still succeed. Any other refusal is final. */
  retry: boolean;
  /** For programmers. What people read lives with the translations. */
  message: string;
}

const final = (status: number, message: string): ProblemRule => ({ status, retry: false, message });
const temporary = (status: number, message: string): ProblemRule => ({ status, retry: true, message });

/** Every refusal. None has status 409, which on a command means "already applied" and nothing else. */
export const PROBLEMS = {
  invalid_request: final(400, 'the request is malformed'),
  body_too_large: final(413, `a request body is at most ${LIMITS.bodyBytes / 1024} KB`),
  not_found: final(404, 'nothing is at this address'),
  request_id_reused: final(422, 'this requestId was used for another request'),
  request_replaced: final(422, 'a later request has replaced this one'),
  rate_limited: temporary(429, 'too many requests'),
  unavailable: temporary(503, 'the server cannot do this just now'),
  internal: temporary(500, 'the server failed'),

  unauthenticated: temporary(401, 'sign in first'),
  bad_nonce: temporary(401, 'the nonce is unknown, used or expired'),
  bad_signature: final(403, 'the signature does not match'),
  unknown_farmer: final(404, 'the server does not know this identity'),

  unknown_pool: final(404, 'no such pool among yours'),
  unknown_code: final(404, 'no pool has this code'),
  pool_id_taken: final(422, 'a pool with this id exists'),
  contact_details: final(422, 'text that buyers see must hold no phone number or e-mail address'),
  pool_full: final(422, `a pool has at most ${LIMITS.members} members`),
  deadline_past: final(422, 'deadlines must be in the future'),
  deadlines_out_of_order: final(422, 'each deadline must follow the one before'),
  deadline_too_far: final(422, `the last deadline is at most ${LIMITS.deadlineDays} days ahead`),
  stage_closed: final(422, 'stage closed'),
  stage_not_open: final(422, 'this stage has not started'),
  round_over: final(422, 'this request was made in another round'),
  not_taking_part: final(403, 'only farmers whose entry is in the sale may do this'),
  // Only ever the stored answer to a request that release 0.1.0 refused.
  already_extended: final(422, 'this deadline has already been moved'),
  no_more_extensions: final(422, `deadlines move by at most ${LIMITS.addedDaysPerRound} days in a round`),
  proposal_closed: final(422, 'this farmer cannot back this proposal as the pool now stands'),
  too_many_proposals: final(
    422,
    `a farmer has at most ${LIMITS.proposalsBackedAlone} proposals that nobody else backs`,
  ),
  removed_from_pool: final(403, 'the other farmers have removed this member'),

  already_sealed: final(422, 'this farmer already has an entry'),
  entry_id_taken: final(422, 'an entry with this id exists'),
  no_entry: final(422, 'this farmer has no entry'),
  photo_missing: temporary(422, 'the photo has not been uploaded in full'),
  photo_mismatch: final(422, 'the uploaded photo does not match its hash'),
  photo_not_jpeg: final(415, 'the photo must be a JPEG'),
  photo_damaged: final(422, 'the photo is cut short or damaged'),
  photo_too_large: final(
    413,
    `a photo is at most ${LIMITS.photoBytes / 1e6} MB and ${LIMITS.photoPixels / 1e6} megapixels, or ${LIMITS.progressivePhotoPixels / 1e6} if progressive`,
  ),

  not_assigned: final(403, 'this sack is not yours to grade'),
  already_graded: final(422, 'a grade is final'),

  unknown_bid: final(404, 'no such bid'),
  unknown_receipt: final(404, 'no bid has this receipt token'),
  bid_closed: final(422, 'the bid is no longer open'),
  bid_too_low: final(422, 'the bid does not cover the premium and transport'),
  // Only ever the stored answer to a request that release 0.1.0 refused.
  too_many_bids: final(422, `a pool has at most ${LIMITS.openBids} open bids`),
  lot_changed: final(422, 'the lot is no longer the weight that the bid was made for'),

  unknown_neighbour: final(404, 'no such farmer in the sale'),
  own_weight: final(403, 'another farmer must confirm this weight'),
  type_the_weight: final(422, 'a weight above 110% of the promise must be typed to confirm it'),
} as const satisfies Record<string, ProblemRule>;

export type ProblemCode = keyof typeof PROBLEMS;

export function isProblemCode(code: string): code is ProblemCode {
  return Object.hasOwn(PROBLEMS, code);
}

/** `code` is any string, because installed apps meet newer servers. */
export const problemBody = z.object({ code: z.string(), message: z.string(), retry: z.boolean() });
type ProblemBody = z.output<typeof problemBody>;

export class Refusal extends Error {
  readonly code: ProblemCode;

  constructor(code: ProblemCode, message: string = PROBLEMS[code].message) {
    super(message);
    this.name = 'Refusal';
    this.code = code;
  }

  get body(): ProblemBody {
    return { code: this.code, message: this.message, retry: PROBLEMS[this.code].retry };
  }
}
