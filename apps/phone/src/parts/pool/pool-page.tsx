import type { PoolState } from '@crop-pool/client';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useT } from '../../hooks';
import { Button, LinkBanner, Screen, type ScreenProps } from '../../ui';

export type PageName =
  | 'farmers'
  | 'seal'
  | 'reveal'
  | 'grade'
  | 'bids'
  | 'delivery'
  | 'tally'
  | 'confirm'
  | 'share'
  | 'check'
  | 'payday';

export function openPage(poolId: string, page: PageName): void {
  router.navigate(`/pool/${poolId}/${page}`);
}

/** A screen inside a pool. It names the crop and, with no connection, says how old its figures are. */
export function PoolPage({ pool, ...screen }: ScreenProps & { pool: PoolState }): ReactElement {
  return (
    <Screen subtitle={pool.terms.crop} banner={<LinkBanner checkedAtMs={pool.checkedAtMs} />} {...screen} />
  );
}

export function BackToPool({ poolId }: { poolId: string }): ReactElement {
  const t = useT();
  return <Button label={t('pool.backToPool')} onPress={() => router.dismissTo(`/pool/${poolId}`)} />;
}
