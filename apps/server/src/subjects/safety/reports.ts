import type { Row } from '../../foundation/db/tables';
import type { LockedPool } from '../../foundation/pool/locked-pool';

const REPORTERS_TO_HIDE = 2;

/** Returns the report's id, or nothing if this farmer has already made the same report. */
export async function addReport(
  pool: LockedPool,
  report: Pick<Row<'reports'>, 'sack_seat' | 'reporter_seat' | 'kind' | 'note'>,
): Promise<number | undefined> {
  const added = await pool
    .insertInto('reports', { ...report, created_at_ms: pool.nowMs })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  return added?.id;
}

export async function eraseReportNotes(pool: LockedPool, reporterSeat: number): Promise<void> {
  await pool.update('reports', { reporter_seat: reporterSeat }, { note: '' });
}

/** Returns the seat of the reported sack, or nothing if the report was no longer open. */
export async function closeReport(
  pool: LockedPool,
  reportId: number,
  status: 'upheld' | 'cleared',
): Promise<number | undefined> {
  const close = pool.updateTable('reports', { status: 'open' }).set({ status });
  const report = await close.where('id', '=', reportId).returning('sack_seat').executeTakeFirst();
  // Upholding removes the photo, so its other reports leave nothing to decide.
  if (report && status === 'upheld') await close.where('sack_seat', '=', report.sack_seat).execute();
  return report?.sack_seat;
}

/** The state that a photo should have, given its reports and whether its owner has deleted their data. */
export async function photoVerdict(
  pool: LockedPool,
  sackSeat: number,
  { ownerErased }: { ownerErased: boolean },
): Promise<Row<'entries'>['photo_state']> {
  const reports = await pool
    .selectFrom('reports', { sack_seat: sackSeat })
    .select(['kind', 'status', 'reporter_seat'])
    .where('status', '<>', 'cleared')
    .execute();
  if (reports.some(({ status }) => status === 'upheld')) return 'removed';
  // The photo may be evidence, so it is kept until the host has dealt with the report, even if its owner is gone.
  if (reports.some(({ kind }) => kind === 'child_safety')) return 'hidden';
  if (ownerErased) return 'removed';
  const reporters = new Set(reports.map((report) => report.reporter_seat));
  return reporters.size >= REPORTERS_TO_HIDE ? 'hidden_from_buyers' : 'shown';
}
