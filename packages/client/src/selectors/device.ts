import type { DeviceState, FarmerState } from '../api/state';

export function currentFarmerState({ farmers, currentFarmerId }: DeviceState): FarmerState | undefined {
  return farmers.find(({ profile }) => profile.farmerId === currentFarmerId);
}
