import { backingInput, mayPropose, openProposals } from '@crop-pool/client';
import { proposalKey, type Proposal } from '@crop-pool/core';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useAction, useFarmer, useTexts, type Action } from '../../hooks';
import { Button, Dialog, Notice, Text } from '../../ui';
import { usePool, type PoolProps } from '../pool/use-pool';
import { Meaning } from './meaning';
import { PROPOSAL_ICONS, useProposalWords } from './wording';

/** Makes or backs a proposal, or with `false` takes that back. `onSaved` runs once it is in the outbox. */
export function usePropose(onSaved?: () => void): Action<[Proposal, boolean?]> {
  const { view } = usePool().pool;
  const farmer = useFarmer();
  return useAction(async (proposal: Proposal, backed?: boolean) => {
    if (view) await farmer.queue('back', backingInput(view, proposal, backed));
    onSaved?.();
  });
}

interface ProposeDialogProps {
  proposal: Proposal;
  onClose(): void;
  /** In place of the proposal's own. */
  title?: string;
  /** Controls for its figures. */
  children?: ReactNode;
}

/** Says what a proposal would do, before the others are asked. */
export function ProposeDialog({
  proposal,
  onClose,
  children,
  title,
}: ProposeDialogProps): ReactElement | null {
  const { t } = useTexts();
  const propose = usePropose(onClose);
  const words = useProposalWords(proposal);
  if (!words) return null;
  return (
    <Dialog
      title={title ?? t('proposals.question', { title: words.title })}
      confirm={{ label: t('proposals.propose'), busy: propose.busy, onPress: () => propose.run(proposal) }}
      onClose={onClose}
    >
      {children}
      <Meaning {...words} />
      <Text variant="note">{t('proposals.secret')}</Text>
      <Notice tone="danger" text={propose.error} />
    </Dialog>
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
export function ProposeButton({
  proposal,
  label,
}: {
  proposal: Proposal;
  label?: string;
}): ReactElement | null {
  const words = useProposalWords(proposal);
  const [asking, setAsking] = useState(false);
  if (!isOffered(usePool(), proposal) || !words) return null;
  return (
    <>
      <Button
        icon={PROPOSAL_ICONS[proposal.kind]}
        label={label ?? words.title}
        onPress={() => setAsking(true)}
      />
      {asking && <ProposeDialog proposal={proposal} onClose={() => setAsking(false)} />}
    </>
  );
}
