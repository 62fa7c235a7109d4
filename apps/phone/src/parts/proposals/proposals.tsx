import { openProposals, recentDecision, type OpenProposal } from '@crop-pool/client';
import { proposalKey, UNKNOWN, type Proposal, type ProposalKind } from '@crop-pool/core';
import type { ReactElement } from 'react';
import { useTexts } from '../../hooks';
import { Column, Fold, Notice, space } from '../../ui';
import { usePool } from '../pool/use-pool';
import { ProposalCard } from './proposal-card';
import { useProposalWords } from './wording';

const CARDS_SHOWN = 2;

export function AgreedNotice({ proposal }: { proposal: Proposal }): ReactElement {
  const { t } = useTexts();
  return <Notice icon="check" title={t('proposals.agreed')} text={useProposalWords(proposal)?.title} />;
}

/** The pool's open proposals of these kinds, and word of the last one that was agreed. */
export function Proposals({ kinds }: { kinds: ProposalKind[] }): ReactElement | null {
  const { t, format } = useTexts();
  const { pool, outbox, nowMs } = usePool();
  const { view } = pool;
  if (!view) return null;

  const isShown = ({ kind }: { kind: ProposalKind }): boolean => kinds.includes(kind);
  const decided = recentDecision(view, nowMs);
  const agreed = decided && isShown(decided);
  const hasUnknown = view.proposals.some(({ proposal }) => proposal.kind === UNKNOWN);
  const open = openProposals(pool, outbox, nowMs).filter(({ proposal }) => isShown(proposal));
  if (!agreed && !hasUnknown && open.length === 0) return null;
  const first = open.filter(({ skipped }) => !skipped).slice(0, CARDS_SHOWN);
  const folded = open.filter((each) => !first.includes(each));
  const card = (each: OpenProposal): ReactElement => (
    <ProposalCard key={proposalKey(each.proposal)} open={each} />
  );
  return (
    <Column aria-live="polite">
      {first.map(card)}
      {agreed && <AgreedNotice proposal={decided} />}
      {folded.length > 0 && (
        <Fold label={t('proposals.others')} figure={format.count(folded.length)}>
          <Column style={{ paddingTop: space.md }}>{folded.map(card)}</Column>
        </Fold>
      )}
      {hasUnknown && <Notice tone="caution" text={t('proposals.unknown')} />}
    </Column>
  );
}
