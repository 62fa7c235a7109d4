import { ownSheet } from '@crop-pool/client';
import type { ParseKeys } from 'i18next';
import { useMemo, type ComponentType, type ReactElement } from 'react';
import { useTexts } from '../../hooks';
import { lotRoute, Unavailable } from '../pool/pool-route';
import type { LotProps } from '../pool/use-pool';
import { payoutOf, type Payout } from './payout';

export type PayoutProps = LotProps & Payout;

export function payoutRoute(Page: ComponentType<PayoutProps>, title: ParseKeys): () => ReactElement {
  const wording = { title, notYet: 'share.notOpen' } as const;
  return lotRoute(function PayoutRoute(props) {
    const { pool, outbox, view, standing } = props;
    const payout = payoutOf(useTexts(), view, pool.checkedAtMs);
    const own = useMemo(() => ownSheet(pool, outbox), [pool, outbox]);
    if (!standing.sees.share) return <Unavailable {...wording} />;
    if (!payout || !own) return <Unavailable title={title} notYet="share.noCropAtAll" />;
    return <Page {...props} {...payout} own={own} />;
  }, wording);
}
