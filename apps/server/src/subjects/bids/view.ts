import { isBefore, type PoolUpdate, type PoolView } from '@crop-pool/core';
import { sql } from 'kysely';
import type { Row } from '../../foundation/db/tables';
import type { Viewer } from '../../foundation/handlers/reader';
import type { PoolTables } from '../../foundation/pool/pool-tables';
import { voteTotals, type VoteTotal } from './totals';

/** A whole view has every open bid, but a closed one only if it is among this many most recent bids. */
const RECENT_BIDS = 50;

export const EMPTY_BIDS_VIEW: Pick<PoolUpdate, 'bids' | 'myVoteBidId'> = { bids: [], myVoteBidId: null };

const BOARD_COLUMNS = [
  'id',
  'amount_minor',
  'label',
  'status',
  'created_at_ms',
  'valid_until_ms',
  'lot_kg',
  'phone',
  'end_reason',
  'passed_on_by_seat',
  'phoned_id',
] as const;

/** `isListed` is false for a bid that is read only for its votes. */
type BoardBid = Pick<Row<'bids'>, (typeof BOARD_COLUMNS)[number]> & VoteTotal & { isListed: boolean };

async function loadBoard(pool: PoolTables, round: number, since: number | null): Promise<BoardBid[]> {
  const totals = await voteTotals(pool);
  const isListed =
    since === null
      ? sql<boolean>`(status in ('open', 'accepted')
          or id > (select max(id) from bids where pool_id = ${pool.id}) - ${RECENT_BIDS})`
      : sql<boolean>`version > ${since}`;
  const bids = await pool
    .selectFrom('bids', { round })
    .select([...BOARD_COLUMNS, isListed.as('isListed')])
    .where(sql<boolean>`(${isListed} or id = any(${[...totals.keys()]}))`)
    .orderBy('id')
    .execute();
  return bids.map((bid) => ({ votedKg: 0, voterSeats: [], ...totals.get(bid.id), ...bid }));
}

const isStanding = ({ status }: BoardBid): boolean => status === 'open' || status === 'accepted';

/** `since` is the version that the phone holds, or null for a whole view. */
export async function bidsView(
  { tables, shared, pool, seat }: Viewer,
  since: number | null,
): Promise<typeof EMPTY_BIDS_VIEW> {
  if (isBefore(pool.stage, 'bidding')) return EMPTY_BIDS_VIEW;
  const board = await shared(`board ${since}`, () => loadBoard(tables, pool.round, since));
  const myChoice = board.find(({ voterSeats }) => voterSeats.includes(seat));
  const bids = board.filter((bid) => bid.isListed || (since === null && bid === myChoice));
  return {
    bids: bids.map((bid) => ({
      id: bid.id,
      amountMinor: bid.amount_minor,
      label: bid.label,
      status: bid.status,
      createdAtMs: bid.created_at_ms,
      validUntilMs: bid.valid_until_ms,
      votedKg: isStanding(bid) ? bid.votedKg : 0,
      votedHeads: isStanding(bid) ? bid.voterSeats.length : 0,
      lotKg: bid.lot_kg,
      phone: bid.phone ?? undefined,
      endReason: bid.end_reason ?? undefined,
      hadMyVote: (bid === myChoice && !isStanding(bid)) || undefined,
      passedOnBySeat: bid.passed_on_by_seat ?? undefined,
      phonedId: (bid.passed_on_by_seat === seat && bid.phoned_id) || undefined,
    })),
    myVoteBidId: myChoice && isStanding(myChoice) ? myChoice.id : null,
  };
}

export function acceptedBidView({ pool }: Viewer): PoolView['sale'] {
  const { accepted_bid_id: bidId, handover_code: handoverCode } = pool;
  return bidId && handoverCode ? { bidId, handoverCode } : null;
}
