import { codeGroups } from '@crop-pool/core';
import type { ReactElement } from 'react';
import { useTexts } from '../../hooks';
import { BuyerName } from '../../parts/pool/buyer-name';
import { CallBuyer } from '../../parts/pool/call-buyer';
import type { PoolViewProps } from '../../parts/pool/use-pool';
import { ProposeButton } from '../../parts/proposals/propose';
import { Code, Column, Row, Text } from '../../ui';

/** The winning buyer: the code that proves who they are, a way to call, and once they are overdue, a way out. */
export function Handover({ view }: PoolViewProps): ReactElement | null {
  const { t } = useTexts();
  const { sale, bids, graceEndsAtMs, collectionPlace } = view;
  if (!sale) return null;
  const bid = bids.find(({ id }) => id === sale.bidId);
  // A no-break space, because with a plain one an Arabic page would show the second group first.
  const code = codeGroups(sale.handoverCode).join('\u00a0');
  return (
    <Column>
      <Column gap="xs">
        {/* Read aloud at the scale, it would reach whoever claims to be the buyer. */}
        <Code secret code={code} label={t('delivery.handover.title')} />
        {bid && <BuyerName center label={bid.label} />}
        <Text variant="note" center>
          {t(bid?.passedOnBySeat ? 'delivery.handover.phonedHint' : 'delivery.handover.hint')}
        </Text>
      </Column>
      {collectionPlace && <Row icon="place" label={t('terms.place')} value={collectionPlace} />}
      <CallBuyer bid={bid} />
      {graceEndsAtMs !== null && <ProposeButton proposal={{ kind: 'new_round' }} />}
    </Column>
  );
}
