import type { Device } from '@crop-pool/client';

interface LockReason {
  addsFarmer?: boolean;
  /** The pool to which the last farmer invites the next. */
  joinCode?: string;
  /** The pool that a tapped notification was about, and whom it was for. */
  tapped?: { poolId: string; farmerIds: string[] };
}

let latest: { lockCount: number; reason: LockReason } | undefined;

/** Locks the phone, and tells the lock's screens where to begin. */
export function lockFor(device: Device, reason: LockReason): void {
  latest = { lockCount: device.store.getState().lockCount + 1, reason };
  device.lock();
}

/** Empty if the phone has been locked again since. */
export function lockReason(device: Device): LockReason {
  return latest?.lockCount === device.store.getState().lockCount ? latest.reason : {};
}
