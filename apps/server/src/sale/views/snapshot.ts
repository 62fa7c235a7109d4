import { STAGES, type BidView, type PoolUpdate } from '@crop-pool/core';
import { sql } from 'kysely';
import type { Session } from '../../foundation/services/tokens';
import type { Row, Sql } from '../../foundation/db/tables';
import type { StoredShare } from '../../subjects/delivery/share-view';
import { watchersFollow } from './visibility';

const WATCHED_STAGES = STAGES.filter(watchersFollow);

/** A whole view has every open bid, but of the closed ones only those among the last so many placed. */
const RECENT_BIDS = 50;

type Nullable<Fields> = { [Key in keyof Fields]: Fields[Key] | null };

export type RosterRow = Pick<
  Row<'members'>,
  'seat' | 'alias' | 'farmer_id' | 'joined_at_ms' | 'wants_more_time'
> &
  Nullable<
    Pick<Row<'entries'>, 'status' | 'commitment' | 'qty_kg' | 'marks' | 'recorded_kg' | 'confirmed_kg'>
  >;

/** More than its viewer may see. Amounts inside JSON are numbers, which are exact up to the limit on money. */
export interface Snapshot extends Row<'pools'> {
  /** False when `roster` and `bids` hold only the rows that changed. */
  whole: boolean;
  my_seat: number;
  my_entry: Row<'entries'> | null;
  roster: RosterRow[] | null;
  bids: (Omit<BidView, 'amountMinor'> & { amountMinor: number })[] | null;
  my_sacks: PoolUpdate['mySacks'] | null;
  my_confirmations: PoolUpdate['myConfirmations'] | null;
  my_share: StoredShare | null;
}

/** One statement, so one round trip and one consistent moment: every event makes every phone run it. */
export async function loadSnapshot(
  db: Sql,
  viewer: Session,
  poolId: string,
  since: number,
): Promise<Snapshot | undefined> {
  const { rows } = await sql<Snapshot>`
    select p.*, held.version = 0 as whole, me.seat as my_seat, to_json(mine) as my_entry,
      (select json_agg(r order by seat) from (
        select seat, alias, farmer_id, joined_at_ms, wants_more_time,
          status, commitment, qty_kg, marks, recorded_kg, confirmed_kg
        from members left join entries using (pool_id, seat)
        where pool_id = p.id and seat = any(array(
          select seat from members where pool_id = p.id and version > held.version union all
          select seat from entries where pool_id = p.id and version > held.version))) r) as roster,
      (select json_agg(r order by id) from (
        select id, amount_minor as "amountMinor", label, status, created_at_ms as "createdAtMs",
          valid_until_ms as "validUntilMs", voted_kg as "votedKg", voted_heads as "votedHeads"
        from bids
        where p.last_bid_id > 0 and pool_id = p.id and version > held.version
          and (held.version > 0 or status in ('open', 'accepted') or id > p.last_bid_id - ${RECENT_BIDS})) r) as bids,
      (select json_agg(json_build_object('sackId', e.sack_id, 'graded', a.status = 'graded') order by e.sack_id)
        from assignments a join entries e on e.pool_id = a.pool_id and e.seat = a.sack_seat
        where p.stage = 'grading' and a.pool_id = p.id and a.grader_seat = me.seat and a.status <> 'excused') as my_sacks,
      (select json_agg(json_build_object('seat', seat, 'deliveredKg', delivered_kg) order by seat)
        from confirmations
        where p.stage = 'delivery' and pool_id = p.id and confirmer_seat = me.seat) as my_confirmations,
      (select to_json(r) from (
        select * from allocations join shares using (pool_id)
        where p.accepted_bid_id is not null and pool_id = p.id and seat = me.seat) r) as my_share
    from members me
    join pools p on p.id = me.pool_id
    left join entries mine on mine.pool_id = me.pool_id and mine.seat = me.seat
    -- Sealing and revealing change what their farmer may see, so each calls for a whole view.
    cross join lateral (
      select case when ${since} between p.base_version and
          -- Or a watcher could find the version that is kept from them, by trying one after another.
          case when mine.status = 'revealed' or p.stage = any(${WATCHED_STAGES}) then p.version else p.base_version end
        and not (p.stage in ('seal', 'reveal') and coalesce(mine.version, 0) > ${since})
      then ${since}::bigint else 0 end as version) held
    where me.pool_id = ${poolId} and me.account_id = ${viewer.accountId} and me.farmer_id = ${viewer.farmerId}`.execute(
    db,
  );
  return rows[0];
}
