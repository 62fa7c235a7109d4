import type { Handler } from '../../foundation/handlers/handler';
import { excuse, findAssignment } from '../../subjects/grading/assignments';
import { addReport } from '../../subjects/safety/reports';
import { reviewPhoto } from '../photos/review';

export const report: Handler<'report'> = {
  seenByActorAlone: true,
  async run({ pool, me, input: { sackId, kind, note }, services, afterCommit }) {
    const { sack_seat } = await findAssignment(pool, me.seat, sackId);
    const reportId = await addReport(pool, { sack_seat, reporter_seat: me.seat, kind, note });
    if (reportId === undefined) return {};

    // A grade that the reporter gave goes too, or they could grade a sack 1 and then hide it from its other graders.
    if (pool.row.stage === 'grading') await excuse(pool, { grader_seat: me.seat, sack_seat });
    await reviewPhoto(pool, sack_seat);

    if (kind === 'child_safety') {
      afterCommit(() => {
        services.metrics.safetyReports.inc();
        services.log.warn({ event: 'safety_report', reportId }, 'a child safety report is in the queue');
      });
    }
    return {};
  },
};
