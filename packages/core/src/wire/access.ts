import { isTakingPart } from '../pool/taking-part';
import { isBefore, type EntryStatus, type Stage } from '../pool/stages';
import type { AccessRule, Who } from './basics/rules';
import type { ProblemCode } from './problems';

const MEMBERS_ONLY: readonly Who[] = ['member', 'participant', 'seller', 'grader'];

/** Why a viewer may not do this in a pool, or null when they may. `member` is null for an outsider. */
export function accessProblem(
  { who, stages }: AccessRule,
  stage: Stage,
  member: { entryStatus: EntryStatus | null } | null,
): ProblemCode | null {
  // An outsider learns nothing, not even that the pool exists.
  if (!member && MEMBERS_ONLY.includes(who)) return 'unknown_pool';
  if (stages && !stages.includes(stage)) {
    return stages.some((allowed) => isBefore(stage, allowed)) ? 'stage_not_open' : 'stage_closed';
  }
  const entryStatus = member?.entryStatus ?? null;
  if (who === 'participant' && !isTakingPart(stage, entryStatus)) return 'not_taking_part';
  if (who === 'grader' && entryStatus === 'withdrawn') return null;
  return (who === 'seller' || who === 'grader') && entryStatus !== 'revealed' ? 'not_taking_part' : null;
}
