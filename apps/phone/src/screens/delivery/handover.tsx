import type { ReactElement } from 'react';
import { useFormat, useT } from '../../hooks';
import { BuyerName } from '../../parts/pool/buyer-name';
import type { SaleProps } from '../../parts/pool/pool-route';
import { Code, Column, Progress, Text } from '../../ui';

/** The code that identifies the winning buyer, and how much of the whole lot they have been given. */
export function Handover({ view, lot }: SaleProps): ReactElement | null {
  const t = useT();
  const format = useFormat();
  const { sale, bids, members } = view;
  if (!sale) return null;
  const label = bids.find(({ id }) => id === sale.bidId)?.label;
  const confirmedKg = members.reduce((sum, member) => sum + (member.confirmedKg ?? 0), 0);
  return (
    <>
      <Column gap="xs">
        {/* Read aloud at the scale, it would reach whoever claims to be the buyer. */}
        <Code secret code={sale.handoverCode} label={t('delivery.handover.title')} />
        {label ? <BuyerName center label={label} /> : null}
        <Text variant="note" center>
          {t('delivery.handover.hint')}
        </Text>
      </Column>
      <Progress
        value={confirmedKg / lot.totalKg}
        label={t('delivery.lot', { delivered: format.kg(confirmedKg), promised: format.kg(lot.totalKg) })}
      />
    </>
  );
}
