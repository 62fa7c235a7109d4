import { COMMANDS, isOpenStage, type CommandRule, type PoolTerms, type PoolView } from '@crop-pool/core';
import type { QueuedAction } from '../../api/state';

export type Schedule = PoolTerms & Partial<Pick<PoolView, 'graceEndsAtMs'>>;

/** When the server stops taking the action, if ever. */
export function deadlineOf(action: QueuedAction, schedule: Schedule | undefined): number | null {
  if (!schedule) return null;
  const { deadlinesMs, graceEndsAtMs } = schedule;
  if (action.kind === 'create' || action.kind === 'join') return deadlinesMs.seal;
  if (action.kind === 'extend') return deadlinesMs[action.input.stage];
  if (action.kind === 'confirm' && graceEndsAtMs) return graceEndsAtMs;
  const lastStage = (COMMANDS[action.kind] as CommandRule).stages?.at(-1);
  return lastStage && isOpenStage(lastStage) ? deadlinesMs[lastStage] : null;
}

/** Equal for actions that answer the same question, so that the later overrules the earlier, as with two votes. */
export function questionOf({ kind, poolId, input }: QueuedAction): string {
  const { sackId, seat, blockId } = input as Record<string, unknown>;
  return [kind === 'leave' ? 'join' : kind, poolId, sackId ?? seat ?? blockId].join();
}
