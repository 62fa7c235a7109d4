import { FarmerError, type Device } from '@crop-pool/client';

/** The code to show for a failure. An error that no screen expects also goes into the phone's log. */
export function problemCodeOf(error: unknown, device: Device): string {
  if (error instanceof FarmerError) return error.code;
  device.reportError(error);
  return 'unexpected';
}
