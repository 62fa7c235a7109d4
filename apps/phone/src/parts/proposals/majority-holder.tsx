import { majorityHolder } from '@crop-pool/client';
import type { ReactElement } from 'react';
import { useServerNow, useT } from '../../hooks';
import { Notice } from '../../ui';
import { nameOf } from '../pool/names';
import type { PoolProps } from '../pool/pool-route';
import { ProposeButton } from './propose';

/** Names another farmer whose one vote decides the sale, and offers the remedy for a stranger. */
export function MajorityHolder({ pool, outbox }: PoolProps): ReactElement | null {
  const t = useT();
  const holder = majorityHolder(pool, useServerNow());
  if (!holder) return null;
  return (
    <Notice tone="caution" text={t('proposals.remove.holdsMost', { alias: nameOf(t, holder) })}>
      <ProposeButton
        pool={pool}
        outbox={outbox}
        proposal={{ kind: 'remove', seat: holder.seat }}
        label={t('proposals.remove.stranger')}
      />
    </Notice>
  );
}
