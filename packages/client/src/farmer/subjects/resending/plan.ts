// Works out what to send again to a pool after a restore. `view` is always the last one read before it.
import { COMMANDS, isBefore } from '@crop-pool/core';
import type { CommandInput, CommandRule, PoolView, Stage } from '@crop-pool/core';
import type { QueuedAction } from '../../../api/queued-action';
import type { ActionOf } from '../../../selectors/actions';
import { bidKey } from '../../../selectors/restore';
import { withEnvelope } from '../../outbox/action-rules';
import type { Outbox } from '../../outbox/outbox';

/** Empty for a view that the server did not sign, or that this app cannot hand back as it was signed. */
export function draftRejoin(outbox: Outbox, view: PoolView): QueuedAction[] {
  const { id: poolId, placeProof, members } = view;
  const me = members.find(({ seat }) => seat === view.mySeat);
  if (!placeProof || !me?.alias) return [];
  const place = { ...view, seat: me.seat, alias: me.alias, joinedAtMs: me.joinedAtMs };
  const seats = members.filter(({ alias, removed }) => alias !== null && !removed).map(({ seat }) => seat);
  const input = { poolId, place, placeProof, seats } as CommandInput<'rejoin'>;
  return COMMANDS.rejoin.input.safeEncode(input).success ? [outbox.draft('rejoin', input)] : [];
}

/** The vote and the backings that stood, on whichever of the farmer's phones they were made. */
export function draftStandingChoices(outbox: Outbox, view: PoolView): QueuedAction[] {
  const { id: poolId, myVoteBidId: bidId, stage } = view;
  if (stage === 'unknown') return [];
  const backings = view.proposals.flatMap(({ proposal, mine }) =>
    mine && proposal.kind !== 'unknown'
      ? outbox.draft('back', { poolId, proposal, backed: true, seen: { ...view, stage } })
      : [],
  );
  const choices = bidId ? [outbox.draft('vote', { poolId, bidId }), ...backings] : backings;
  // They are old choices, so they must replace nothing that the farmer has queued since.
  return choices.map((choice) => ({ ...withEnvelope(choice, { replaces: undefined }), status: 'received' }));
}

/** Whether a decision rests on this backing. Any other has lapsed, or is among the standing choices. */
export function wasAgreed({ input: { proposal, backed, seen } }: ActionOf<'back'>, view: PoolView): boolean {
  if (!backed) return false;
  if (proposal.kind === 'payout') return seen.payoutCount < view.payoutCount;
  const member = view.members.find(({ seat }) => 'seat' in proposal && seat === proposal.seat);
  if (proposal.kind === 'correction') return member?.confirmedKg === proposal.deliveredKg;
  // More time and new rounds come back with the farmer's place.
  return member?.removed ?? false;
}

/** A restored pool goes straight to its latest round, so what took an entry out in an earlier one must count there. */
export function inLatestRound(outbox: Outbox, action: QueuedAction, { round }: PoolView): QueuedAction {
  if (action.kind === 'withdrawEntry') return withEnvelope(action, { round: undefined });
  if (action.kind !== 'back' || action.input.proposal.kind !== 'remove') return action;
  if (action.input.seen.round === round) return action;
  const seen = { ...action.input.seen, round, stage: noLaterThanBidding(action.input.seen.stage) };
  const moved = outbox.draft('back', { ...action.input, seen });
  return { ...withEnvelope(moved, { replaces: undefined }), status: action.status };
}

function noLaterThanBidding(stage: Stage): Stage {
  return isBefore(stage, 'bidding') ? stage : 'bidding';
}

/** Where the action first took effect. In another stage it could change who grades whom, or whose weight counts. */
function stageOf(action: QueuedAction, { endedAtMs }: PoolView): Stage {
  const { kind, input, receivedAtMs = Infinity, madeInStage = 'seal' } = action;
  if (kind === 'back') return input.seen.stage;
  if (kind === 'lateWeight' || kind === 'lateConfirm')
    return endedAtMs !== null && receivedAtMs > endedAtMs ? 'settled' : 'delivery';
  if (kind === 'report' || kind === 'block') return isBefore('grading', madeInStage) ? 'bidding' : 'grading';
  if (kind === 'withdrawEntry') return noLaterThanBidding(madeInStage);
  const rule: CommandRule = COMMANDS[kind];
  return rule.stages?.[0] ?? 'seal';
}

/** Marks an action to be sent once its stage has opened again. */
export function toResend(action: QueuedAction, view: PoolView | undefined): QueuedAction {
  const bid = action.kind === 'vote' && view?.bids.find(({ id }) => id === action.input.bidId);
  const resend = {
    stage: view ? stageOf(action, view) : 'seal',
    wasReceived: action.status === 'received',
    ...(bid && { bidKey: bidKey(bid) }),
  };
  // One that still waits from an earlier restore was planned from a fuller view.
  return { ...action, status: 'waiting', resend: resend.wasReceived ? resend : (action.resend ?? resend) };
}
