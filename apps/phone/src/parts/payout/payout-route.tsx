import { ownSheet } from '@crop-pool/client';
import { payoutSheet, type PayoutSheet } from '@crop-pool/core';
import type { ParseKeys } from 'i18next';
import { useMemo, type ComponentType, type ReactElement } from 'react';
import { lotRoute, Unavailable, type LotProps } from '../pool/pool-route';
import { useStanding } from '../pool/use-standing';

export interface PayoutProps extends LotProps {
  /** The same on every phone. */
  sheet: PayoutSheet;
  /** For the farmer's own amount. See `ownSheet`. */
  own: PayoutSheet;
}

export function payoutRoute(Page: ComponentType<PayoutProps>, title: ParseKeys): () => ReactElement {
  const wording = { title, notYet: 'share.notOpen' } as const;
  return lotRoute(function PayoutRoute(props) {
    const { pool, outbox, view } = props;
    const { sees } = useStanding(pool);
    const sheet = payoutSheet(view);
    const own = useMemo(() => ownSheet(pool, outbox), [pool, outbox]);
    if (!sees.share) return <Unavailable pool={pool} {...wording} />;
    if (!sheet || !own) return <Unavailable pool={pool} title={title} notYet="share.noCropAtAll" />;
    return <Page {...props} sheet={sheet} own={own} />;
  }, wording);
}
