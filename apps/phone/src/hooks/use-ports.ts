import type { Farmer, FarmerState } from '@crop-pool/client';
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

export function useFarmer(): Farmer {
  return usePorts().farmer;
}

/** The result is compared one level deep, so a selector may filter a list or pick several parts. */
export function useFarmerState<Part>(selector: (state: FarmerState) => Part): Part {
  return useStore(useFarmer().store, useShallow(selector));
}
