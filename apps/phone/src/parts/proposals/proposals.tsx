import { openProposals, recentDecision, type OpenProposal, type PoolState } from '@crop-pool/client';
import { proposalKey, UNKNOWN, type PoolView, type Proposal, type ProposalKind } from '@crop-pool/core';
import type { ReactElement } from 'react';
import { useServerNow, useTexts } from '../../hooks';
import { Column, Fold, Notice, space } from '../../ui';
import type { PoolProps } from '../pool/pool-route';
import { ProposalCard } from './proposal-card';
import { proposalWords } from './wording';

const CARDS_SHOWN = 2;

export function AgreedNotice({
  pool,
  view,
  proposal,
}: {
  pool: PoolState;
  view: PoolView;
  proposal: Proposal;
}): ReactElement {
  const { t, format } = useTexts();
  const { title } = proposalWords({ t, format, pool, view }, proposal);
  return <Notice icon="check" title={t('proposals.agreed')} text={title} />;
}

/** The pool's open proposals, and word of the last one that was agreed. With `kinds`, only of those. */
export function Proposals({
  pool,
  outbox,
  kinds,
}: PoolProps & { kinds?: ProposalKind[] }): ReactElement | null {
  const { t, format } = useTexts();
  const nowMs = useServerNow();
  const { view } = pool;
  if (!view) return null;

  const isShown = ({ kind }: { kind: ProposalKind }): boolean => kinds?.includes(kind) ?? true;
  const decided = recentDecision(view, nowMs);
  const agreed = decided && isShown(decided);
  const hasUnknown = view.proposals.some(({ proposal }) => proposal.kind === UNKNOWN);
  const open = openProposals(pool, outbox, nowMs).filter(({ proposal }) => isShown(proposal));
  if (!agreed && !hasUnknown && open.length === 0) return null;
  const first = open.filter(({ skipped }) => !skipped).slice(0, CARDS_SHOWN);
  const folded = open.filter((each) => !first.includes(each));
  const card = (each: OpenProposal): ReactElement => (
    <ProposalCard key={proposalKey(each.proposal)} pool={pool} view={view} open={each} />
  );
  return (
    <Column aria-live="polite">
      {first.map(card)}
      {agreed && <AgreedNotice pool={pool} view={view} proposal={decided} />}
      {folded.length > 0 && (
        <Fold label={t('proposals.others')} figure={format.count(folded.length)}>
          <Column style={{ paddingTop: space.md }}>{folded.map(card)}</Column>
        </Fold>
      )}
      {hasUnknown && <Notice tone="caution" text={t('proposals.unknown')} />}
    </Column>
  );
}
