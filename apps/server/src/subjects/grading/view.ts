import type { PoolUpdate, ReportKind } from '@crop-pool/core';
import { sql } from 'kysely';
import type { Row } from '../../foundation/db/tables';
import type { Viewer } from '../../foundation/handlers/reader';
import type { PoolTables } from '../../foundation/pool/pool-tables';

export const EMPTY_GRADING_VIEW: Pick<PoolUpdate, 'mySacks' | 'hiddenSacks'> = {
  mySacks: [],
  hiddenSacks: [],
};

interface AssignedSack extends Pick<Row<'assignments'>, 'status'> {
  sackId: string;
}

/** Sack ids are random, so their order gives no hint of the owners. */
function assignedSacks({ tables, seat }: Viewer): Promise<AssignedSack[]> {
  return tables
    .selectFrom('assignments', { grader_seat: seat })
    .innerJoin('entries', (join) =>
      join.onRef('entries.pool_id', '=', 'assignments.pool_id').onRef('entries.seat', '=', 'sack_seat'),
    )
    .select(['sack_id as sackId', 'assignments.status'])
    .orderBy('sack_id')
    .execute();
}

export async function assignedSackIds(viewer: Viewer): Promise<string[]> {
  return (await assignedSacks(viewer)).map(({ sackId }) => sackId);
}

interface HiddenSack {
  graderSeat: number;
  sackId: string;
  reports: ReportKind[];
}

/** Each sack that one of its graders may no longer see, with that grader's reports of it. Most pools have none. */
async function loadHiddenSacks({ tx, id }: PoolTables): Promise<HiddenSack[]> {
  const { rows } = await sql<HiddenSack>`
    select grader_seat as "graderSeat", array_remove(array_agg(kind order by kind), null) as reports,
      (select sack_id from entries where pool_id = ${id} and seat = sack_seat) as "sackId"
    from (
      select reporter_seat as grader_seat, sack_seat, kind from reports where pool_id = ${id}
      union all
      select grader_seat, sack_seat, null from assignments where pool_id = ${id} and sack_seat = any(array(
        select seat from entries
        where pool_id = ${id} and not (status = 'revealed' and photo_state in ('shown', 'hidden_from_buyers'))))
    ) hidden
    group by grader_seat, sack_seat
    order by "sackId"`.execute(tx);
  return rows;
}

export async function gradingView(viewer: Viewer): Promise<typeof EMPTY_GRADING_VIEW> {
  const { tables, shared, pool, seat } = viewer;
  const toGrade = pool.stage === 'grading' ? await assignedSacks(viewer) : [];
  const hidden = await shared('hidden sacks', () => loadHiddenSacks(tables));
  return {
    mySacks: toGrade
      .filter(({ status }) => status !== 'excused')
      .map(({ sackId, status }) => ({ sackId, graded: status === 'graded' })),
    hiddenSacks: hidden
      .filter(({ graderSeat }) => graderSeat === seat)
      .map(({ sackId, reports }) => ({ sackId, myReports: reports })),
  };
}
