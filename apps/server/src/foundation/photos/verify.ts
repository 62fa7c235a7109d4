import { subtle } from 'node:crypto';
import { open } from 'node:fs/promises';
import { LIMITS, Refusal } from '@crop-pool/core';
import { writeWhole } from './disk';
import { jpegProblem } from './jpeg';
import type { Layout, UploadKey } from './layout';
import { findUpload } from './uploads';

export interface PhotoClaim extends UploadKey {
  photoHash: string;
}

export interface CheckedUpload {
  uploadPath: string;
  checkedPath: string;
}

/** Buffers are reused, because allocating one for each photo takes longer than hashing the photo. */
const freeBuffers: Buffer[] = [];

async function readInto(buffer: Buffer, path: string): Promise<Buffer> {
  const file = await open(path);
  let filled = 0;
  try {
    while (filled < buffer.length) {
      const { bytesRead } = await file.read(buffer, filled, buffer.length - filled);
      if (bytesRead === 0) break;
      filled += bytesRead;
    }
  } finally {
    await file.close();
  }
  return buffer.subarray(0, filled);
}

/** Checks an upload, and writes the checked bytes to a new file, so that an upload request still open cannot alter them. */
export async function checkUpload(paths: Layout, claim: PhotoClaim): Promise<CheckedUpload | Refusal> {
  const upload = await findUpload(paths, claim);
  if (!upload) return new Refusal('photo_missing');
  const checked = {
    uploadPath: upload.path,
    checkedPath: paths.upload(claim, `${claim.photoHash}.jpg`),
  };

  const buffer = freeBuffers.pop() ?? Buffer.allocUnsafe(LIMITS.photoBytes);
  try {
    const bytes = await readInto(buffer.subarray(0, upload.lengthBytes), upload.path);
    if (bytes.length < upload.lengthBytes) return new Refusal('photo_missing');
    // Unlike `createHash`, this runs off the main thread.
    const hash = Buffer.from(await subtle.digest('SHA-256', bytes)).toString('hex');
    const problem = hash === claim.photoHash ? await jpegProblem(bytes) : 'photo_mismatch';
    if (problem) return new Refusal(problem);
    await writeWhole(checked.checkedPath, bytes);
    return checked;
  } finally {
    freeBuffers.push(buffer);
  }
}
