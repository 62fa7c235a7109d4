import { assignSacks, Refusal, shuffleRing } from '@crop-pool/core';
import { sql, type RawBuilder } from 'kysely';
import type { Handler } from '../../foundation/handlers/handler';
import type { Row } from '../../foundation/db/tables';
import type { LockedPool } from '../../foundation/pool/locked-pool';

export async function assignGraders(pool: LockedPool): Promise<void> {
  const { rows } = await sql<{ seat: number; farmer_id: string; blocked: string[] }>`
    select seat, farmer_id, array(select blocked_farmer_id::text from blocks where account_id = m.account_id) as blocked
    from entries join members m using (pool_id, seat)
    where pool_id = ${pool.id} and status = 'revealed'`.execute(pool.tx);
  const farmers = new Map(
    rows.map(({ seat, farmer_id, blocked }) => [farmer_id, { seat, blocked: new Set(blocked) }]),
  );
  const seatOf = (farmerId: string): number | undefined => farmers.get(farmerId)?.seat;

  const ring = shuffleRing([...farmers.keys()], pool.row.shuffle_seed);
  const pairs = assignSacks(ring, (grader, owner) => farmers.get(grader)?.blocked.has(owner) ?? false);
  await sql`
    with placed as (
      update entries set shuffle_place = array_position(${ring.map(seatOf)}::int[], seat) where pool_id = ${pool.id})
    insert into assignments (pool_id, grader_seat, sack_seat)
    select ${pool.id}, * from unnest(
      ${pairs.map(({ grader }) => seatOf(grader))}::int[], ${pairs.map(({ sack }) => seatOf(sack))}::int[])`.execute(
    pool.tx,
  );
}

/** Excuses the assignments that match, dropping any grades among them. Returns their graders' seats. */
export async function excuse(
  pool: LockedPool,
  match: Partial<Pick<Row<'assignments'>, 'grader_seat' | 'sack_seat' | 'status'>>,
): Promise<number[]> {
  const excused = await pool.tx
    .updateTable('assignments')
    .set({ status: 'excused', scores: null, graded_at_ms: null })
    .where((where) => where.and({ pool_id: pool.id, ...match }))
    .returning('grader_seat')
    .execute();
  pool.stepsDone(excused.length);
  return excused.map((row) => row.grader_seat);
}

/** Swaps an ungraded assignment for the allowed sack with the fewest graders, where one is left. */
export async function replaceSack(pool: LockedPool, graderSeat: number, sackSeat: number): Promise<void> {
  if (pool.row.stage !== 'grading') return;
  const excused = await excuse(pool, { grader_seat: graderSeat, sack_seat: sackSeat, status: 'open' });
  if (excused.length === 0) return;
  await sql`
    insert into assignments (pool_id, grader_seat, sack_seat)
    select ${pool.id}, ${graderSeat}, seat from (
      select seat, shuffle_place, 0 as graders,
        seat <> ${graderSeat} and status = 'revealed' and photo_state in ('shown', 'hidden_from_buyers') as allowed
      from entries where pool_id = ${pool.id}
      union all
      select sack_seat, null, (status <> 'excused')::int, grader_seat <> ${graderSeat}
      from assignments where pool_id = ${pool.id}
      union all
      select owner.seat, null, 0, false
      from members grader join blocks using (account_id)
      join members owner on owner.pool_id = grader.pool_id and owner.farmer_id = blocks.blocked_farmer_id
      where grader.pool_id = ${pool.id} and grader.seat = ${graderSeat}) facts
    group by seat having bool_and(allowed)
    order by sum(graders), max(shuffle_place) limit 1`.execute(pool.tx);
}

/** The assignment of a sack to a grader, whatever has become of it. */
export function findAssignment(
  pool: LockedPool,
  graderSeat: number,
  sackId: string,
): Promise<Pick<Row<'assignments'>, 'sack_seat' | 'status'>> {
  return pool.tx
    .selectFrom('assignments')
    .select(['sack_seat', 'status'])
    .where(isAssignment(pool, graderSeat, sackId))
    .executeTakeFirstOrThrow(() => new Refusal('not_assigned'));
}

function isAssignment(pool: LockedPool, graderSeat: number, sackId: string): RawBuilder<boolean> {
  return sql`pool_id = ${pool.id} and grader_seat = ${graderSeat}
    and sack_seat = (select seat from entries where sack_id = ${sackId} and pool_id = ${pool.id})`;
}

export const grade: Handler<'grade'> = {
  seenByActorAlone: true,
  async run({ pool, me, input }) {
    const { numAffectedRows } = await sql`
      update assignments set status = 'graded', scores = ${input.scores}, graded_at_ms = ${pool.work.nowMs}
      where ${isAssignment(pool, me.seat, input.sackId)} and status = 'open'`.execute(pool.tx);
    pool.stepsDone();
    if (numAffectedRows) return {};
    const { status } = await findAssignment(pool, me.seat, input.sackId);
    throw new Refusal(status === 'graded' ? 'already_graded' : 'not_assigned');
  },
};
