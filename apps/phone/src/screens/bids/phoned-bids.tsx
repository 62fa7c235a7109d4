import { isWaiting, pendingActions } from '@crop-pool/client';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTexts } from '../../hooks';
import { OutboxRow } from '../../parts/outbox/outbox-row';
import { SentStamp } from '../../parts/outbox/action-status';
import { usePool } from '../../parts/pool/use-pool';
import { Row } from '../../ui';

/** Opens the form for a new phoned bid or, with its id, for one of the farmer's own. */
export function openPhonedBid(poolId: string, phonedId?: string): void {
  router.navigate({
    pathname: '/pool/[id]/phoned-bid',
    params: { id: poolId, ...(phonedId && { phonedId }) },
  });
}

/** The farmer's phoned bids that the board does not show yet. They can still be changed. */
export function PendingPhonedBids(): ReactElement[] {
  const { format } = useTexts();
  const { pool, outbox } = usePool();
  return pendingActions(outbox, pool.id, 'phonedBid').map((action) => {
    const { phonedId, offer } = action.input;
    if (!offer) return <OutboxRow key={action.requestId} action={action} />;
    return (
      <Row
        key={action.requestId}
        icon="phone"
        label={offer.label}
        figure={format.money(offer.amountMinor, pool.terms)}
        onPress={() => openPhonedBid(pool.id, phonedId)}
      >
        <SentStamp waiting={isWaiting(action)} />
      </Row>
    );
  });
}
