import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTexts } from '../../hooks';
import { Button, LinkBanner, Screen, type ScreenProps } from '../../ui';
import { usePool } from './use-pool';

export type PageName =
  | 'farmers'
  | 'seal'
  | 'reveal'
  | 'grade'
  | 'bids'
  | 'phoned-bid'
  | 'delivery'
  | 'tally'
  | 'confirm'
  | 'share'
  | 'check'
  | 'payday'
  | 'earlier';

export function openPage(poolId: string, page: PageName): void {
  router.navigate(`/pool/${poolId}/${page}`);
}

export function openInvite(poolId: string): void {
  router.navigate(`/invite/${poolId}`);
}

/** A screen inside a pool. It names the crop, and says how old its figures are unless they are current. */
export function PoolPage(screen: ScreenProps): ReactElement {
  const { pool } = usePool();
  return <Screen subtitle={pool.terms.crop} banner={<LinkBanner pool={pool} />} {...screen} />;
}

export function BackToPool(): ReactElement {
  const { t } = useTexts();
  const { pool } = usePool();
  return <Button label={t('pool.backToPool')} onPress={() => router.dismissTo(`/pool/${pool.id}`)} />;
}
