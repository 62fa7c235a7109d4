import { isTakingPart } from '../pool/more-time';
import { isBefore, type EntryStatus, type Stage } from '../pool/stages';
import type { ProblemCode } from './problems';

/**
 * - `anyone`: no credentials.
 * - `buyer`: holds the pool's buyer token.
 * - `farmer`: signed in.
 * - `member`: has joined the pool. `participant`: and is still in the sale. `seller`: and has a revealed entry.
 */
export type Who = 'anyone' | 'buyer' | 'farmer' | 'member' | 'participant' | 'seller';

export interface AccessRule {
  who: Who;
  /** Left out when any stage will do. */
  stages?: readonly Stage[];
}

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
