import { hasMajority } from '@crop-pool/core';
import type { ReactElement } from 'react';
import { useFarmer, useTexts } from '../../hooks';
import type { BoardLine } from '../../parts/pool/board';
import { BuyerName } from '../../parts/pool/buyer-name';
import { CallBuyer } from '../../parts/pool/call-buyer';
import type { LotProps } from '../../parts/pool/use-pool';
import { Button, Column, Dialog, Notice, Text, type ActionButtonProps } from '../../ui';
import { openPhonedBid } from './phoned-bids';

interface BidDialogProps extends BoardLine, Pick<LotProps, 'view' | 'lot'> {
  hasMyVote: boolean;
  onClose(): void;
}

/** One bid, and the only way to vote. Others may vote at the same moment, so every vote comes with a warning. */
export function BidDialog({ bid, status, view, lot, hasMyVote, onClose }: BidDialogProps): ReactElement {
  const { t, format } = useTexts();
  const farmer = useFarmer();
  const vote = (bidId: number | null): Promise<void> =>
    farmer.queue('vote', { poolId: view.id, bidId }).then(onClose);
  const amount = format.money(bid.amountMinor, view);
  const addedKg = view.myVoteBidId === bid.id ? 0 : (view.myEntry?.qtyKg ?? 0);
  const warning = hasMajority(bid.votedKg + addedKg, lot.totalKg) ? 'deciding' : 'mayDecide';
  const button: ActionButtonProps = hasMyVote
    ? { icon: 'cross', variant: 'outline', label: t('bids.retract'), onPress: () => vote(null) }
    : { icon: 'vote', label: t('bids.vote', { amount }), onPress: () => vote(bid.id) };
  const change = (): void => {
    onClose();
    openPhonedBid(view.id, bid.phonedId);
  };

  return (
    <Dialog
      title={amount}
      confirm={status === 'open' ? button : undefined}
      closeLabel={t('common.close')}
      onClose={onClose}
    >
      <Column gap="xs">
        <BuyerName label={bid.label} />
        <Text variant="note">
          {status === 'open'
            ? t('bids.validUntil', { time: format.dateTime(bid.validUntilMs) })
            : t(`bids.status.${status}`)}
        </Text>
        {!bid.phone && <Text variant="note">{t('bids.noPhone')}</Text>}
      </Column>
      {status === 'open' && !hasMyVote && (
        <Notice
          tone={warning === 'deciding' ? 'caution' : 'info'}
          title={t(`bids.${warning}.title`)}
          text={t(`bids.${warning}.text`)}
        />
      )}
      <CallBuyer bid={bid} />
      {bid.phonedId && view.stage === 'bidding' ? (
        <Button variant="text" icon="pencil" label={t('bids.phoned.change')} onPress={change} />
      ) : null}
    </Dialog>
  );
}
