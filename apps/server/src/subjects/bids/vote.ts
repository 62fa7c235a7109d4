import { coversCosts, hasMajority, Refusal } from '@crop-pool/core';
import { sql } from 'kysely';
import type { Handler } from '../../foundation/handlers/handler';
import { updateRow } from '../../foundation/db/statements';
import type { Row } from '../../foundation/db/tables';
import type { LockedPool } from '../../foundation/pool/locked-pool';
import { saleTerms } from '../../foundation/pool/terms';
import { randomCode } from '../../foundation/random';

function accept(pool: LockedPool, bidId: number): void {
  pool.work.send(updateRow('bids', { pool_id: pool.id, id: bidId }, { status: 'accepted' }));
  pool.stepsDone();
  // Digits, because it is said aloud beside a lorry, by people who may not share an alphabet.
  pool.set({ accepted_bid_id: bidId, handover_code: randomCode('0123456789', 6) });
}

export const vote: Handler<'vote'> = {
  async run({ pool, me: { seat, entry }, input: { bidId } }) {
    if (bidId === entry.vote_bid_id) return { accepted: false };
    // The entry keeps its version: who voted for what is in nobody else's view.
    const { rows } = await sql<Pick<Row<'bids'>, 'id' | 'amount_minor' | 'voted_kg'>>`
      with tallied as (
        update bids set voted_kg = voted_kg + step * ${entry.qty_kg}, voted_heads = voted_heads + step, version = ${pool.version}
        from (values (${bidId}::int, 1), (${entry.vote_bid_id}::int, -1)) moves (bid_id, step)
        where pool_id = ${pool.id} and id = bid_id and status = 'open'
        returning id, amount_minor, voted_kg),
      moved as (
        update entries set vote_bid_id = (select id from tallied where id = ${bidId})
        where pool_id = ${pool.id} and seat = ${seat})
      select * from tallied`.execute(pool.tx);
    pool.announce('vote-changed');
    if (bidId === null) return { accepted: false };

    const chosen = rows.find(({ id }) => id === bidId);
    if (!chosen) throw new Refusal(bidId > pool.row.last_bid_id ? 'unknown_bid' : 'bid_closed');
    if (!coversCosts(saleTerms(pool.row, chosen.amount_minor))) throw new Refusal('bid_too_low');
    const accepted = hasMajority(chosen.voted_kg, pool.row.lot_kg);
    if (accepted) accept(pool, bidId);
    return { accepted };
  },
};
