import { Refusal } from '@crop-pool/core';
import type { Handler } from '../../foundation/handlers/handler';
import { findAssignment, isAssignment } from './assignments';

export const grade: Handler<'grade'> = {
  seenByActorAlone: true,
  async run({ pool, me, input }) {
    const { numUpdatedRows } = await pool.tx
      .updateTable('assignments')
      .set({ status: 'graded', scores: input.scores, graded_at_ms: pool.nowMs })
      .where(isAssignment(pool, me.seat, input.sackId))
      .where('status', '=', 'open')
      .executeTakeFirstOrThrow();
    if (numUpdatedRows) return {};
    const { status } = await findAssignment(pool, me.seat, input.sackId);
    throw new Refusal(status === 'graded' ? 'already_graded' : 'not_assigned');
  },
};
