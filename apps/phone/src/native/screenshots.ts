import type { Unsubscribe } from '@crop-pool/client';
import { randomUUID } from 'expo-crypto';
import { allowScreenCaptureAsync, preventScreenCaptureAsync } from 'expo-screen-capture';

export function blockScreenshots(): Unsubscribe {
  // Each caller has its own key, so that closing one screen does not allow screenshots of the next.
  const key = randomUUID();
  void preventScreenCaptureAsync(key);
  return () => void allowScreenCaptureAsync(key);
}
