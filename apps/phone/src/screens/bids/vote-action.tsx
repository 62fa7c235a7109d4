import { hasMajority, type BidView } from '@crop-pool/core';
import { useState, type ReactElement } from 'react';
import { useAction, useFarmer, useFarmerState, useFormat, useT } from '../../hooks';
import { BuyerName } from '../../parts/pool/buyer-name';
import { BackToPool } from '../../parts/pool/pool-page';
import type { LotProps } from '../../parts/pool/pool-route';
import { Button, Dialog, LeadFigure, Notice } from '../../ui';

interface VoteActionProps extends Pick<LotProps, 'view' | 'lot'> {
  chosen: BidView | undefined;
  /** The open bid that has the farmer's vote. */
  voted: BidView | undefined;
}

/** Voting takes a second tap on a button that names the amount, since a new bid can shift the list under a thumb. */
export function VoteAction({ view, lot, chosen, voted }: VoteActionProps): ReactElement {
  const t = useT();
  const format = useFormat();
  const farmer = useFarmer();
  const live = useFarmerState(({ link }) => link === 'live');
  const [askedBidId, setAskedBidId] = useState<number | null>(null);
  const vote = useAction(async (bidId: number | null) => {
    setAskedBidId(null);
    await farmer.queue('vote', { poolId: view.id, bidId });
  });
  if (!chosen) return <Button disabled icon="vote" label={t('bids.choose')} onPress={vote.reset} />;

  const amount = format.money(chosen.amountMinor, view);
  const addedKg = view.myVoteBidId === chosen.id ? 0 : (view.myEntry?.qtyKg ?? 0);
  const decides = hasMajority(chosen.votedKg + addedKg, lot.totalKg);
  const warning = decides ? 'deciding' : 'mayDecide';
  return (
    <>
      <Notice tone="danger" text={vote.error} />
      {chosen === voted ? (
        // The main button leaves the screen, so that tapping it again cannot undo the vote.
        <>
          <Button
            variant="text"
            icon="cross"
            label={t('bids.retract')}
            busy={vote.busy}
            onPress={() => vote.run(null)}
          />
          <BackToPool poolId={view.id} />
        </>
      ) : (
        <Button
          icon="vote"
          label={t(voted ? 'bids.move' : 'bids.vote', { amount })}
          busy={vote.busy}
          onPress={() => (decides || !live ? setAskedBidId(chosen.id) : vote.run(chosen.id))}
        />
      )}
      <Dialog
        open={askedBidId === chosen.id}
        title={t(`bids.${warning}.title`)}
        confirm={{ icon: 'vote', label: t(`bids.${warning}.confirm`), onPress: () => vote.run(chosen.id) }}
        onClose={() => setAskedBidId(null)}
      >
        <LeadFigure figure={amount} />
        <BuyerName center label={chosen.label} />
        <Notice tone="caution" text={t(`bids.${warning}.text`)} />
      </Dialog>
    </>
  );
}
