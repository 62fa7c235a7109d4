import { backingInput, mayPropose, openProposals } from '@crop-pool/client';
import { proposalKey, type Proposal } from '@crop-pool/core';
import type { ReactElement, ReactNode } from 'react';
import { useFarmer, useTexts } from '../../hooks';
import { AskFirst, Text } from '../../ui';
import { usePool, type PoolProps } from '../pool/use-pool';
import { Meaning } from './meaning';
import { PROPOSAL_ICONS, useProposalWords } from './wording';

/** Makes or backs a proposal, or with `false` takes that back. */
export function usePropose(): (proposal: Proposal, backed?: boolean) => Promise<unknown> {
  const { view } = usePool().pool;
  const farmer = useFarmer();
  return async (proposal, backed) => view && farmer.queue('back', backingInput(view, proposal, backed));
}

interface ProposeProps {
  proposal: Proposal;
  /** For the button, in place of the proposal's title. */
  label?: string;
  /** For the dialog, in place of the proposal's question. */
  title?: string;
  /** Controls for its figures. */
  children?: ReactNode;
}

/** A button that says what a proposal would do, before the others are asked. */
export function AskToPropose({ proposal, label, title, children }: ProposeProps): ReactElement | null {
  const { t } = useTexts();
  const propose = usePropose();
  const words = useProposalWords(proposal);
  if (!words) return null;
  return (
    <AskFirst
      opener={{ icon: PROPOSAL_ICONS[proposal.kind], label: label ?? words.title }}
      title={title ?? t('proposals.question', { title: words.title })}
      confirm={{ label: t('proposals.propose'), onPress: () => propose(proposal) }}
    >
      {children}
      <Meaning {...words} />
      <Text variant="note">{t('proposals.secret')}</Text>
    </AskFirst>
  );
}

/** A remedy is offered while the farmer can propose it, and nobody has. */
export function isOffered({ pool, outbox, nowMs }: PoolProps, proposal: Proposal): boolean {
  const isMade = openProposals(pool, outbox, nowMs).some(
    (open) => proposalKey(open.proposal) === proposalKey(proposal),
  );
  return !isMade && mayPropose(pool, proposal, nowMs);
}

/** Draws nothing unless the remedy `isOffered`. */
export function ProposeButton(props: ProposeProps): ReactElement | null {
  return isOffered(usePool(), props.proposal) ? <AskToPropose {...props} /> : null;
}
