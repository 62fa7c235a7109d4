import { isShared, namesOnPhone } from '@crop-pool/client';
import { useDeviceState } from './use-ports';

export function useIsShared(): boolean {
  return useDeviceState(isShared);
}

/** The farmer's alias, with a number if another on the phone has the same. */
export function useNameOnPhone(farmerId: string): string {
  return useDeviceState(({ farmers }) => namesOnPhone(farmers)[farmerId] ?? '');
}
