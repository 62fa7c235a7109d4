import { router } from 'expo-router';
import type { ComponentType, ReactElement } from 'react';
import { poolRoute, Unavailable } from '../../parts/pool/pool-route';
import type { PoolViewProps } from '../../parts/pool/use-pool';

/** A route for sellers from delivery on. It also opens on a phone that has had no signal since an earlier stage. */
export function weighingRoute(Page: ComponentType<PoolViewProps>): () => ReactElement {
  return poolRoute(function WeighingRoute(props) {
    const { view } = props.pool;
    if (view && props.standing.sees.delivery) return <Page {...props} view={view} />;
    return <Unavailable title="stages.delivery" notYet="delivery.notOpen" />;
  });
}

export function backToDelivery(poolId: string): void {
  router.dismissTo(`/pool/${poolId}/delivery`);
}
