import type { Device, DeviceState, Farmer, FarmerState } from '@crop-pool/client';
import { createContext, use } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { PhonePorts } from '../ports';

export const PortsContext = createContext<PhonePorts | null>(null);

export function usePorts(): PhonePorts {
  const ports = use(PortsContext);
  if (!ports) throw new Error('A screen was rendered outside Root');
  return ports;
}

export function useDevice(): Device {
  return usePorts().device;
}

/** The result is compared one level deep, so a selector may filter a list or pick several parts. */
export function useDeviceState<Part>(selector: (state: DeviceState) => Part): Part {
  return useStore(useDevice().store, useShallow(selector));
}

/** The current farmer. Only for screens that show when there is one. */
export function useFarmer(): Farmer {
  const device = useDevice();
  const farmer = useStore(device.store, device.currentFarmer);
  if (!farmer) throw new Error('A screen needs a farmer, and the phone has none');
  return farmer;
}

/** Like `useDeviceState`, for the current farmer. */
export function useFarmerState<Part>(selector: (state: FarmerState) => Part): Part {
  return useStore(useFarmer().store, useShallow(selector));
}
