import { backingInput, mayPropose, openProposals, type PoolState } from '@crop-pool/client';
import { proposalKey, type Proposal } from '@crop-pool/core';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useAction, useFarmer, useServerNow, useTexts, type Action } from '../../hooks';
import { Button, Dialog, Notice, Text } from '../../ui';
import type { PoolProps } from '../pool/pool-route';
import { Meaning } from './meaning';
import { PROPOSAL_ICONS, proposalWords } from './wording';

/** Makes or backs a proposal, or with `false` takes that back. `onSaved` runs once it is in the outbox. */
export function usePropose({ view }: PoolState, onSaved?: () => void): Action<[Proposal, boolean?]> {
  const farmer = useFarmer();
  return useAction(async (proposal: Proposal, backed?: boolean) => {
    if (view) await farmer.queue('back', backingInput(view, proposal, backed));
    onSaved?.();
  });
}

interface ProposeDialogProps {
  pool: PoolState;
  proposal: Proposal;
  onClose(): void;
  /** In place of the proposal's own. */
  title?: string;
  /** Controls for its figures. */
  children?: ReactNode;
}

/** Says what a proposal would do, before the others are asked. */
export function ProposeDialog({
  pool,
  proposal,
  onClose,
  children,
  title,
}: ProposeDialogProps): ReactElement | null {
  const { t, format } = useTexts();
  const propose = usePropose(pool, onClose);
  if (!pool.view) return null;
  const words = proposalWords({ t, format, pool, view: pool.view }, proposal);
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
export function isOffered({ pool, outbox }: PoolProps, proposal: Proposal, nowMs: number): boolean {
  const isMade = openProposals(pool, outbox, nowMs).some(
    (open) => proposalKey(open.proposal) === proposalKey(proposal),
  );
  return !isMade && mayPropose(pool, proposal, nowMs);
}

/** Draws nothing unless the remedy `isOffered`. */
export function ProposeButton({
  pool,
  outbox,
  proposal,
  label,
}: PoolProps & { proposal: Proposal; label?: string }): ReactElement | null {
  const { t, format } = useTexts();
  const nowMs = useServerNow();
  const [asking, setAsking] = useState(false);
  if (!pool.view || !isOffered({ pool, outbox }, proposal, nowMs)) return null;
  return (
    <>
      <Button
        icon={PROPOSAL_ICONS[proposal.kind]}
        label={label ?? proposalWords({ t, format, pool, view: pool.view }, proposal).title}
        onPress={() => setAsking(true)}
      />
      {asking && <ProposeDialog pool={pool} proposal={proposal} onClose={() => setAsking(false)} />}
    </>
  );
}
