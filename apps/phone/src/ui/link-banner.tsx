import { freshnessOf, type PoolState } from '@crop-pool/client';
import type { ReactElement } from 'react';
import { useFarmerState, usePorts, useServerNow, useTexts } from '../hooks';
import { Banner } from './banner';

export const FRESHNESS_ICONS = {
  current: 'synced',
  unconfirmed: 'refresh',
  failing: 'warning',
  offline: 'offline',
} as const;

/** A `Screen`'s banner. It says that there is no signal, and how old the pool's figures are unless they are current. */
export function LinkBanner({ pool }: { pool?: PoolState }): ReactElement | null {
  const { t, format } = useTexts();
  const nowMs = useServerNow();
  const link = useFarmerState((state) => state.link);
  const { hasDateReset } = usePorts();
  if (link === 'offline' && hasDateReset()) return <Banner icon="warning" text={t('time.dateWrong')} />;
  if (!pool?.checkedAtMs)
    return link === 'offline' ? <Banner icon="offline" text={t('common.offline')} /> : null;
  const freshness = freshnessOf(pool, link, nowMs);
  if (freshness === 'current') return null;
  const ago = format.ago(nowMs - pool.checkedAtMs);
  return <Banner icon={FRESHNESS_ICONS[freshness]} text={t(`common.age.${freshness}`, { ago })} />;
}
