import type { Unsubscribe } from '@crop-pool/client';
import { randomUUID } from 'expo-crypto';
import { allowScreenCaptureAsync, preventScreenCaptureAsync } from 'expo-screen-capture';

export function blockScreenshots(): Unsubscribe {
  // A key for each caller: one screen's leaving must not lift the block of the screen that follows it.
  const key = randomUUID();
  void preventScreenCaptureAsync(key);
  return () => void allowScreenCaptureAsync(key);
}
