import type { ReactElement } from 'react';
import { useAction, useFarmer, useFarmerState, useTexts } from '../../hooks';
import { Failed, Loading } from '../../ui';

/** For a restored phone that has not yet heard which pools are its farmer's. */
export function AwaitingPools(): ReactElement {
  const { t } = useTexts();
  const farmer = useFarmer();
  const retry = useAction(() => farmer.sync());
  const offline = useFarmerState(({ link }) => link === 'offline');
  const failed = useFarmerState(({ fetchFailed }) => fetchFailed);
  if (retry.busy || !(offline || failed)) return <Loading text={t('pools.loading')} />;
  return <Failed text={t(offline ? 'pools.unknown' : 'problems.unavailable')} onRetry={retry.run} />;
}
