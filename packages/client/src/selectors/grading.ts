import type { BlockView, ReportKind, Unknown } from '@crop-pool/core';
import type { FarmerState, PoolState } from '../api/state';
import { pendingActions, waitingActions, type Outbox } from './actions';

export interface AssignedSack {
  poolId: string;
  sackId: string;
  /** From 1. A sack keeps its number whatever becomes of the others. */
  number: number;
  /** Grading is open, and this sack is not yet graded, excused, reported or blocked. */
  toGrade: boolean;
  photoHidden: boolean;
  myReports: (ReportKind | Unknown)[];
}

/** The sacks that the farmer was given to grade, with what they have queued about each. */
export function assignedSacks({ id: poolId, view }: PoolState, outbox: Outbox): AssignedSack[] {
  if (!view) return [];
  const actions = pendingActions(outbox, poolId, 'grade', 'report', 'block');
  // A view that release 0.1.0 saved has only `mySacks`.
  const sackIds = new Set([...view.assignedSackIds, ...view.mySacks.map(({ sackId }) => sackId)]);
  return [...sackIds].map((sackId, index) => {
    const queued = actions.filter(({ input }) => input.sackId === sackId);
    const queuedReports = queued.flatMap(({ kind, input }) => (kind === 'report' ? input.kind : []));
    const hidden = view.hiddenSacks.find((sack) => sack.sackId === sackId);
    const isOpen = view.mySacks.some((sack) => sack.sackId === sackId && !sack.graded);
    return {
      poolId,
      sackId,
      number: index + 1,
      toGrade: view.stage === 'grading' && isOpen && queued.length === 0,
      photoHidden: hidden !== undefined || queuedReports.length > 0,
      myReports: [...(hidden?.myReports ?? []), ...queuedReports],
    };
  });
}

export function sacksToGrade(pool: PoolState, outbox: Outbox): string[] {
  return assignedSacks(pool, outbox).flatMap(({ sackId, toGrade }) => (toGrade ? sackId : []));
}

/** `id` is null until the server has the block. */
export type ListedBlock = Omit<BlockView, 'id'> & { id: string | null };

type BlockSources = Pick<FarmerState, 'blocks' | 'outbox' | 'pools'>;

/** The farmer's blocks as they will be once the outbox is sent, newest first. */
export function listedBlocks({ blocks, outbox, pools }: BlockSources): ListedBlock[] {
  let listed: ListedBlock[] = blocks ?? [];
  for (const { kind, input, queuedAtMs } of waitingActions(outbox)) {
    if (kind === 'unblock') listed = listed.filter(({ id }) => id !== input.blockId);
    if (kind === 'block' && !listed.some(({ sackId }) => sackId === input.sackId)) {
      const crop = pools[input.poolId]?.terms.crop ?? '';
      listed = [{ ...input, id: null, crop, blockedAtMs: queuedAtMs }, ...listed];
    }
  }
  return listed;
}

export function isSackBlocked(sources: BlockSources, sack: AssignedSack): boolean {
  return listedBlocks(sources).some(({ sackId }) => sackId === sack.sackId);
}
