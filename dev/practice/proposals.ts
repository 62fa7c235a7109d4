import { backingInput, openProposals, pendingActions } from '@crop-pool/client';
import { questionOf } from '@crop-pool/core';
import { isDeepStrictEqual } from 'node:util';
import type { Action } from '../kit';
import type { NeighbourInPool, PracticePool } from './neighbours';

/** Neighbours back what a person proposes, take it back when the person does, and never propose first. */
export function followProposals({ phone, view }: NeighbourInPool, pool: PracticePool): Action | undefined {
  const state = phone.pool(view.id);
  const { outbox } = phone.state();
  const heads = pool.neighbours.filter((neighbour) => neighbour.view.buyerUrl);
  // People's backing is the total less the neighbours' own, which holds only while all see the same totals.
  const totals = heads.map((each) => each.view.proposals.map(({ proposal, heads }) => [proposal, heads]));
  const seeSameTotals = totals.every((seen) => isDeepStrictEqual(seen, totals[0]));
  if (!state || !seeSameTotals || pendingActions(outbox, view.id, 'back').length > 0) return undefined;

  const ownBackings = heads.flatMap((neighbour) => neighbour.view.proposals.filter(({ mine }) => mine));
  const open = openProposals(state, outbox, phone.farmer.serverNowMs()).filter(({ hasSay }) => hasSay);
  const wanted = open.filter(
    (each) =>
      each.heads > ownBackings.filter(({ proposal }) => isDeepStrictEqual(proposal, each.proposal)).length,
  );
  const abandoned = open.find((each) => each.mine && !wanted.includes(each));
  const answered = open.filter(({ mine }) => mine).map(({ proposal }) => questionOf(proposal));
  const next = abandoned ?? wanted.find(({ proposal }) => !answered.includes(questionOf(proposal)));
  return next && { kind: 'back', input: backingInput(view, next.proposal, !next.mine) };
}
