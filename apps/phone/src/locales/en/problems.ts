import type { LocalProblem } from '@crop-pool/client';
import type { ProblemCode } from '@crop-pool/core';

export const problems = {
  unexpected: 'Something went wrong on this phone. Please try again.',
  offline: 'No connection. Find a signal and try again.',
  storage_full: 'This phone is full, so nothing was saved. Free some space and try again.',
  photo_file_lost: 'The photo is no longer on this phone. Take it again.',
  wrong_pin: 'That PIN is wrong.',
  locked_out: 'Too many wrong tries. Wait, then try again.',
  other_identity: 'These are not the words of this phone’s farmer. Check each word. Nothing was erased.',
  opening_not_found: 'This phone could not find the weight and grade that you sealed.',

  invalid_request: 'The pool could not read this. Updating the app may help.',
  body_too_large: 'This is too large to send.',
  not_found: 'This could not be found.',
  request_id_reused: 'This was mixed up with something sent before. Please do it again.',
  rate_limited: 'Too many tries just now. Wait a little.',
  unavailable: 'The service is busy. Wait a little.',
  internal: 'The service has a fault. Wait a little.',

  unauthenticated: 'This phone could not sign in just now.',
  bad_nonce: 'Signing in took too long.',
  bad_signature: 'This phone could not prove who you are. Restore it with your 12 words.',
  unknown_farmer: 'No farmer is known by these 12 words. Check each word. Nothing was erased.',

  unknown_pool: 'You are not in this pool.',
  unknown_code: 'No pool has this code. Check it with whoever sent it.',
  pool_id_taken: 'This pool could not be made. Please create it again.',
  pool_full: 'This pool is full. It holds 500 farmers at most.',
  deadline_past: 'That closing time has already passed.',
  deadlines_out_of_order: 'Each stage must close after the one before it.',
  deadline_too_far: 'A pool must end within 366 days.',
  stage_closed: 'Stage closed before this reached the pool.',
  stage_not_open: 'This stage has not started yet.',
  not_taking_part: 'Only farmers whose crop is in the sale can do this.',
  already_extended: 'This stage has already been given another day.',
  no_more_extensions: 'A pool can get more time 14 times at most.',

  already_sealed: 'You already sealed an entry on another phone. That one stands.',
  entry_id_taken: 'This entry could not be saved. Please seal it again.',
  no_entry: 'You have no entry in this pool.',
  photo_missing: 'The photo has not fully arrived yet.',
  photo_mismatch: 'The photo was damaged on the way. Take it again.',
  photo_not_jpeg: 'The photo is not a JPEG picture. Take it again.',
  photo_damaged: 'The photo is damaged. Take it again.',
  photo_too_large: 'The photo is over 30 MB or 120 megapixels. Take a smaller one.',

  not_assigned: 'This sack is no longer yours to grade.',
  already_graded: 'You already graded this sack. The first grade stands.',

  unknown_bid: 'This bid could not be found.',
  unknown_receipt: 'No bid has this receipt.',
  bid_closed: 'This bid is no longer open.',
  bid_too_low: 'This bid does not cover the premium and transport.',
  too_many_bids: 'This pool already has 1,000 open bids.',
  lot_changed: 'The weight of the lot has changed since this bid.',

  unknown_neighbour: 'This farmer is no longer in the sale.',
  own_weight: 'Another farmer must confirm your weight.',
  type_the_weight: 'This weight is far above the promise. Type the weight you saw.',
} as const satisfies Record<ProblemCode | LocalProblem | 'unexpected', string>;
