import { isTakingPart } from '../pool/taking-part';
import { isBefore, type EntryStatus, type Stage } from '../pool/stages';
import type { AccessRule } from './basics/rules';
import type { ProblemCode } from './problems';

/** Why a viewer may not do this in a pool, or null when they may. `member` is null for an outsider. */
export function accessProblem(
  { who, stages }: AccessRule,
  stage: Stage,
  member: { entryStatus: EntryStatus | null } | null,
): ProblemCode | null {
  // An outsider learns nothing, not even that the pool exists.
  if (!member && (who === 'member' || who === 'participant' || who === 'seller')) return 'unknown_pool';
  if (stages && !stages.includes(stage)) {
    return stages.some((allowed) => isBefore(stage, allowed)) ? 'stage_not_open' : 'stage_closed';
  }
  const entryStatus = member?.entryStatus ?? null;
  if (who === 'participant' && !isTakingPart(stage, entryStatus)) return 'not_taking_part';
  return who === 'seller' && entryStatus !== 'revealed' ? 'not_taking_part' : null;
}
