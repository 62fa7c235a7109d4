import { majorityHolder } from '@crop-pool/client';
import { isBefore } from '@crop-pool/core';
import type { ReactElement } from 'react';
import { useTexts } from '../../hooks';
import { Notice } from '../../ui';
import { nameOf } from '../pool/names';
import type { PoolProps } from '../pool/pool-route';
import { ProposeButton } from './propose';

/** Until a bid is accepted, names another farmer whose one vote decides, and offers the remedy for a stranger. */
export function MajorityHolder({ pool, outbox }: PoolProps): ReactElement | null {
  const { t } = useTexts();
  const holder = pool.view && isBefore(pool.view.stage, 'delivery') && majorityHolder(pool.view);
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
