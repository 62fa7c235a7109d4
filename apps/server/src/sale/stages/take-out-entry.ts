import { deadlinesAfterLotChange, isOpenStage, MIN_ENTRIES } from '@crop-pool/core';
import type { WithdrawnReason } from '@crop-pool/core';
import type { LockedPool } from '../../foundation/pool/locked-pool';
import { deadlineColumns, deadlinesOf } from '../../foundation/pool/terms';
import { closeBids } from '../../subjects/bids/close-bids';
import { deleteVote } from '../../subjects/bids/vote';
import { deleteWeight } from '../../subjects/delivery/weights';
import { storeMarks } from '../../subjects/entries/entries';
import { loadLot } from '../../subjects/entries/lot';
import { excuse } from '../../subjects/grading/assignments';
import { computeMarks } from '../../subjects/grading/marks';
import { deleteShares } from '../../subjects/payout/archive-shares';
import { beginStage } from './begin-stage';

/** Takes an entry out of the sale, with its figures, vote and grades, and lapses open bids. It splits no shares again. */
export async function takeOutEntry(pool: LockedPool, seat: number, reason: WithdrawnReason): Promise<void> {
  const noFigures = { qty_kg: null, grade: null, salt: null, marks: null };
  await pool.update(
    'entries',
    { seat },
    {
      status: 'withdrawn',
      withdrawn_reason: reason,
      withdrawn_at_ms: pool.nowMs,
      ...noFigures,
    },
  );
  const { stage } = pool.row;
  // A member can seal and withdraw any number of times, so that must not cost every phone the whole view.
  if (stage === 'seal') return pool.announce();
  pool.resendWholeView();
  if (stage === 'reveal') return;

  await deleteVote(pool, seat);
  await deleteWeight(pool, seat);
  await deleteShares(pool, seat);
  const graderSeats = await excuse(pool, { sack_seat: seat });
  // Grades that this farmer has already given stay, because other sacks' scores rest on them.
  await excuse(pool, { grader_seat: seat, status: 'open' });
  if (stage === 'bidding' || pool.row.accepted_bid_id !== null) {
    await storeMarks(pool, await computeMarks(pool, graderSeats));
  }
  if (!isOpenStage(stage)) return;

  await closeBids(pool, 'lapsed');
  if ((await loadLot(pool)).length < MIN_ENTRIES) {
    return beginStage(pool, { to: 'cancelled', reason: 'too_few_left' });
  }
  if (stage === 'bidding')
    pool.set(deadlineColumns(deadlinesAfterLotChange(deadlinesOf(pool.row), pool.nowMs)));
}
