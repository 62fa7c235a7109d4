import { isShared, type Device } from '@crop-pool/client';
import { shortFarmerId } from '@crop-pool/core';
import { router } from 'expo-router';
import { lockFor } from '../hooks';
import type { NotificationTarget } from '../ports';

/** Leads to the pool, by way of the PIN of a farmer whom the notification was for. */
export async function openNotification(
  device: Device,
  { poolId, shortFarmerIds }: NotificationTarget,
): Promise<void> {
  // The tap may be what launched the app.
  await device.start();
  const state = device.store.getState();
  const farmerIds = state.farmers
    .filter(
      ({ profile, pools }) =>
        shortFarmerIds?.includes(shortFarmerId(profile.farmerId)) ?? (poolId in pools || !isShared(state)),
    )
    .map(({ profile }) => profile.farmerId);
  if (farmerIds.length === 0) return;
  const isForCurrent = farmerIds.includes(state.currentFarmerId ?? '');
  // The routes are the current farmer's. Any other gets the pool as their first route.
  if (isForCurrent) router.navigate({ pathname: '/pool/[id]', params: { id: poolId } });
  if (isShared(state) && !(isForCurrent && state.phase === 'unlocked'))
    lockFor(device, { tapped: { poolId, farmerIds } });
}
