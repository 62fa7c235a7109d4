import type { PoolState } from '../api/state';
import { pendingActions, type Outbox } from './actions';

/** The ids of the assigned sacks that are not yet graded, reported or blocked. */
export function sacksToGrade({ id, view }: PoolState, outbox: Outbox): string[] {
  if (view?.stage !== 'grading') return [];
  const handled = pendingActions(outbox, id, 'grade', 'report', 'block').map(({ input }) => input.sackId);
  return view.mySacks
    .filter(({ sackId, graded }) => !graded && !handled.includes(sackId))
    .map(({ sackId }) => sackId);
}
