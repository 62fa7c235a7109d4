import { majorityHolder } from '@crop-pool/client';
import { isBefore } from '@crop-pool/core';
import type { ReactElement } from 'react';
import { useTexts } from '../../hooks';
import { Notice } from '../../ui';
import { nameOf } from '../pool/names';
import { usePool } from '../pool/use-pool';
import { ProposeButton } from './propose';

/** Until a bid is accepted, names another farmer whose one vote decides, and offers the remedy for a stranger. */
export function MajorityHolder(): ReactElement | null {
  const { t } = useTexts();
  const { view } = usePool().pool;
  const holder = view && isBefore(view.stage, 'delivery') && majorityHolder(view);
  if (!holder) return null;
  return (
    <Notice tone="caution" text={t('proposals.remove.holdsMost', { alias: nameOf(t, holder) })}>
      <ProposeButton
        proposal={{ kind: 'remove', seat: holder.seat }}
        label={t('proposals.remove.stranger')}
      />
    </Notice>
  );
}
