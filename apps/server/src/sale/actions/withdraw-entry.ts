import { MIN_ENTRIES } from '@crop-pool/core';
import type { LockedPool } from '../../foundation/pool/locked-pool';
import { closeBids } from '../../subjects/bids/close-bids';
import { deleteVote } from '../../subjects/bids/vote';
import { deleteWeight } from '../../subjects/delivery/weights';
import { storeMarks, updateEntry } from '../../subjects/entries/entries';
import { loadLot } from '../../subjects/entries/lot';
import { excuse } from '../../subjects/grading/assignments';
import { computeMarks } from '../../subjects/grading/marks';
import { beginStage } from '../stages/begin-stage';

/** Takes an entry out of the sale, with everything that rested on it. No share may rest on it. */
export async function withdrawEntry(pool: LockedPool, seat: number): Promise<void> {
  await updateEntry(pool, seat, { status: 'withdrawn', qty_kg: null, grade: null, salt: null, marks: null });
  await deleteVote(pool, seat);
  await deleteWeight(pool, seat);
  pool.resendWholeView();
  const { stage } = pool.row;
  if (stage !== 'grading' && stage !== 'bidding') return;

  const graderSeats = await excuse(pool, { sack_seat: seat });
  // Grades that this farmer has already given stay, because other sacks' scores rest on them.
  await excuse(pool, { grader_seat: seat, status: 'open' });
  await closeBids(pool, 'lapsed');
  if ((await loadLot(pool.tx, pool.id)).length < MIN_ENTRIES) {
    await beginStage(pool, { to: 'cancelled', reason: 'too_few_left' });
  } else if (stage === 'bidding') {
    await storeMarks(pool, await computeMarks(pool, graderSeats));
  }
}
