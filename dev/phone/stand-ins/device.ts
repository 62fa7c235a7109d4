import { persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';
import { phoneName } from './this-phone';

/** What a real phone keeps in its system settings. */
export interface DeviceSettings {
  offline: boolean;
  cameraAllowed: boolean;
  notificationsAllowed: boolean;
  tablet: boolean;
}

export const device = createStore<DeviceSettings>()(
  persist(
    (): DeviceSettings => ({
      offline: false,
      cameraAllowed: true,
      notificationsAllowed: true,
      tablet: false,
    }),
    { name: `${phoneName}/device` },
  ),
);
