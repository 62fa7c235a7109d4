import { neighboursOnPhone, type NeighbourOnPhone } from '@crop-pool/client';
import type { PoolView } from '@crop-pool/core';
import { useDeviceState } from '../../hooks';

export function useNeighboursOnPhone(view: PoolView): NeighbourOnPhone[] {
  const farmers = useDeviceState((state) => state.farmers);
  return neighboursOnPhone(farmers, view);
}
