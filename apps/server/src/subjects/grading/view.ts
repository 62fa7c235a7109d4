import type { PoolUpdate, ReportKind } from '@crop-pool/core';
import { sql } from 'kysely';
import type { Row } from '../../foundation/db/tables';
import type { Viewer } from '../../foundation/handlers/reader';

export const EMPTY_GRADING_VIEW: Pick<PoolUpdate, 'mySacks' | 'hiddenSacks'> = {
  mySacks: [],
  hiddenSacks: [],
};

interface AssignedSack extends Pick<Row<'assignments'>, 'status'> {
  sackId: string;
  shownToGraders: boolean;
  myReports: ReportKind[];
}

/** Sack ids are random, so their order gives no hint of the owners. */
function assignedSacks({ tables, seat }: Viewer): Promise<AssignedSack[]> {
  const isShown = sql<boolean>`entries.status = 'revealed' and photo_state in ('shown', 'hidden_from_buyers')`;
  const reports = sql<ReportKind[]>`array(select kind from reports
    where pool_id = entries.pool_id and sack_seat = entries.seat and reporter_seat = grader_seat)`;
  return tables
    .selectFrom('assignments', { grader_seat: seat })
    .innerJoin('entries', (join) =>
      join.onRef('entries.pool_id', '=', 'assignments.pool_id').onRef('entries.seat', '=', 'sack_seat'),
    )
    .select([
      'sack_id as sackId',
      'assignments.status',
      isShown.as('shownToGraders'),
      reports.as('myReports'),
    ])
    .orderBy('sack_id')
    .execute();
}

export async function assignedSackIds(viewer: Viewer): Promise<string[]> {
  return (await assignedSacks(viewer)).map(({ sackId }) => sackId);
}

export async function gradingView(viewer: Viewer): Promise<typeof EMPTY_GRADING_VIEW> {
  const sacks = await assignedSacks(viewer);
  return {
    mySacks: sacks
      .filter(({ status }) => viewer.pool.stage === 'grading' && status !== 'excused')
      .map(({ sackId, status }) => ({ sackId, graded: status === 'graded' })),
    hiddenSacks: sacks
      .filter(({ shownToGraders, myReports }) => !shownToGraders || myReports.length > 0)
      .map(({ sackId, myReports }) => ({ sackId, myReports })),
  };
}
