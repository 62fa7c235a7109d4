import type { PoolView } from '@crop-pool/core';
import { router } from 'expo-router';
import type { ComponentType, ReactElement } from 'react';
import { poolRoute, Unavailable, type PoolProps } from '../../parts/pool/pool-route';
import { useStanding } from '../../parts/pool/use-standing';

export interface WeighingProps extends PoolProps {
  view: PoolView;
}

/** A route for sellers from delivery on. It also opens on a phone that has had no signal since an earlier stage. */
export function weighingRoute(Page: ComponentType<WeighingProps>): () => ReactElement {
  return poolRoute(function WeighingRoute({ pool, outbox }) {
    const { sees } = useStanding(pool);
    const { view } = pool;
    return view && sees.delivery ? (
      <Page pool={pool} outbox={outbox} view={view} />
    ) : (
      <Unavailable pool={pool} title="stages.delivery" notYet="delivery.notOpen" />
    );
  });
}

export function backToDelivery(poolId: string): void {
  router.dismissTo(`/pool/${poolId}/delivery`);
}
