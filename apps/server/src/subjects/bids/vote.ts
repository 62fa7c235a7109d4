import { coversCosts, Refusal } from '@crop-pool/core';
import type { Handler } from '../../foundation/handlers/handler';
import type { LockedPool } from '../../foundation/pool/locked-pool';
import { saleTerms } from '../../foundation/pool/terms';
import { derivedBytes } from '../../foundation/random';
import { hasEnoughVotes } from './totals';

export async function deleteVote(pool: LockedPool, seat: number): Promise<void> {
  await pool.delete('votes', { seat });
}

async function checkTakesVotes(pool: LockedPool, bidId: number): Promise<void> {
  if (bidId > pool.row.last_bid_id) throw new Refusal('unknown_bid');
  const bid = await pool
    .selectFrom('bids', { id: bidId, status: 'open' })
    .select('amount_minor')
    .executeTakeFirstOrThrow(() => new Refusal('bid_closed'));
  if (!coversCosts(saleTerms(pool.row, bid.amount_minor))) throw new Refusal('bid_too_low');
}

async function accept(pool: LockedPool, bidId: number): Promise<void> {
  await pool.update('bids', { id: bidId }, { status: 'accepted' });
  // Digits, because it is said aloud beside a lorry, by people who may not share an alphabet.
  const code = derivedBytes(pool.row.shuffle_seed, `handover ${bidId}`).readUIntBE(0, 6) % 1e6;
  pool.set({ accepted_bid_id: bidId, handover_code: String(code).padStart(6, '0') });
}

export const vote: Handler<'vote'> = {
  async run({ pool, me: { seat }, input: { bidId } }) {
    pool.announce('vote-changed');
    if (bidId === null) {
      await deleteVote(pool, seat);
      return { accepted: false };
    }
    await checkTakesVotes(pool, bidId);
    await pool.upsert('votes', { seat, bid_id: bidId });

    const accepted = await hasEnoughVotes(pool, bidId);
    if (accepted) await accept(pool, bidId);
    return { accepted };
  },
};
