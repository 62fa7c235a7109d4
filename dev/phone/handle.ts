import type { Farmer } from '@crop-pool/client';
import { router } from 'expo-router';
import { Dimensions } from 'react-native';
import { device } from './stand-ins/device';
import { reminders, tapNotification } from './stand-ins/notifications';
import { ports } from './stand-ins/ports';
import { shared } from './stand-ins/sharing';

/** The phone from the outside, as `devPhone` in the browser's console and in tests. */
export const handle = {
  device: ports.device,
  get farmer(): Farmer {
    const farmer = ports.device.currentFarmer();
    if (!farmer) throw new Error('This phone has no farmer yet.');
    return farmer;
  },
  router,
  settings: device,
  reminders,
  tapNotification,
  shared,
  dimensions: Dimensions,
};

declare global {
  var devPhone: typeof handle;
}
