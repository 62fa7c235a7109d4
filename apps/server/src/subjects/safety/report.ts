import type { Handler } from '../../foundation/handlers/handler';
import { excuse, findAssignment, replaceSack } from '../grading/assignments';
import { reviewPhoto } from './photo-review';

export const report: Handler<'report'> = {
  seenByActorAlone: true,
  async run({ work, pool, me, input: { sackId, kind, note } }) {
    const { sack_seat } = await findAssignment(pool, me.seat, sackId);
    const added = await pool.tx
      .insertInto('reports')
      .values({ pool_id: pool.id, sack_seat, reporter_seat: me.seat, kind, note, created_at_ms: work.nowMs })
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .executeTakeFirst();
    if (!added) return {};

    await replaceSack(pool, me.seat, sack_seat);
    // Or a farmer could grade a sack 1 and then hide it from its other graders.
    if (pool.row.stage === 'grading')
      await excuse(pool, { grader_seat: me.seat, sack_seat, status: 'graded' });
    await reviewPhoto(pool, sack_seat);

    if (kind === 'child_safety') {
      work.afterCommit(() => {
        work.services.metrics.safetyReports.inc();
        work.services.log.warn(
          { event: 'safety_report', reportId: added.id },
          'a child safety report is in the queue',
        );
      });
    }
    return {};
  },
};
