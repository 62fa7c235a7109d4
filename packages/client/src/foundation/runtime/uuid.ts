import { bytesToHex } from '@noble/hashes/utils.js';
import type { DevicePorts } from '../../api/ports';

/** RFC 9562, version 4. */
export function newUuid({ randomBytes }: Pick<DevicePorts, 'randomBytes'>): string {
  const bytes = randomBytes(16).map((byte, at) => {
    if (at === 6) return (byte & 0x0f) | 0x40;
    return at === 8 ? (byte & 0x3f) | 0x80 : byte;
  });
  return bytesToHex(bytes).replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
}
