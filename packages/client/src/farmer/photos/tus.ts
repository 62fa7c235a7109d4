import { uploadPath, UPLOADS_PATH } from '@crop-pool/core';
import { FarmerError } from '../../api/farmer-error';
import { failureOf, SHORT_TIMEOUT_MS, type Channel } from '../../foundation/net/answers';
import type { Answer, Call } from '../../foundation/net/transport';

// The three requests of tus 1.0 with creation-with-upload: https://tus.io/protocols/resumable-upload

declare function btoa(text: string): string;

export interface Entry {
  poolId: string;
  entryId: string;
}

/** How much of a photo the server holds. Null when it has no such upload. */
export type Offset = number | null;

/** The server is not where the phone thought. Asking for its offset again sets that right. */
export class OffsetMismatch extends FarmerError {}

const TUS = { 'tus-resumable': '1.0.0' };
const WRONG_OFFSET = 409;
const EXPIRED = 404;
/** An answer to HEAD has no body. After one of these, creating the upload either works or gives the reason. */
const NOTHING_TO_RESUME = [EXPIRED, 403, 413, 415, 422];

function offsetOf(answer: Answer): number {
  const offset = Number(answer.headers['upload-offset']);
  if (answer.status >= 300 || !Number.isSafeInteger(offset) || offset < 0) throw failureOf(answer);
  return offset;
}

export async function askOffset(channel: Channel, { poolId, entryId }: Entry): Promise<Offset> {
  const path = uploadPath(poolId, entryId);
  const answer = await channel.send({ method: 'HEAD', path, headers: TUS, idleTimeoutMs: SHORT_TIMEOUT_MS });
  return NOTHING_TO_RESUME.includes(answer.status) ? null : offsetOf(answer);
}

export function sliceRequest(
  { poolId, entryId }: Entry,
  offset: Offset,
  totalBytes: number,
): Omit<Call, 'idleTimeoutMs'> {
  const headers = { ...TUS, 'content-type': 'application/offset+octet-stream' };
  if (offset !== null) {
    const path = uploadPath(poolId, entryId);
    return { method: 'PATCH', path, headers: { ...headers, 'upload-offset': String(offset) } };
  }
  const metadata = `poolId ${btoa(poolId)},entryId ${btoa(entryId)}`;
  return {
    method: 'POST',
    path: UPLOADS_PATH,
    headers: { ...headers, 'upload-length': String(totalBytes), 'upload-metadata': metadata },
  };
}

/** Reads the answer to a slice that was sent from `before`. */
export function offsetAfter(before: Offset, answer: Answer): number {
  const isMismatch = answer.status === WRONG_OFFSET || (before !== null && answer.status === EXPIRED);
  if (isMismatch || offsetOf(answer) <= (before ?? 0)) throw new OffsetMismatch('unavailable');
  return offsetOf(answer);
}
