import type { ReactElement } from 'react';
import { useAction, useFarmer, useFarmerState, useT } from '../../hooks';
import { Failed, Loading } from '../../ui';

/** For a restored phone that has not yet heard which pools are its farmer's. */
export function AwaitingPools(): ReactElement {
  const t = useT();
  const farmer = useFarmer();
  const retry = useAction(() => farmer.sync());
  const offline = useFarmerState(({ link }) => link === 'offline');
  if (offline && !retry.busy) return <Failed text={t('pools.unknown')} onRetry={retry.run} />;
  return <Loading text={t('pools.loading')} />;
}
