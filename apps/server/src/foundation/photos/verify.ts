import { createHash } from 'node:crypto';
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

const READ_BYTES = 4 * 1024 * 1024;

/** Buffers are reused, because allocating one for each photo takes longer than hashing the photo. */
const freeBuffers: Buffer[] = [];

async function readHashing(path: string, buffer: Buffer): Promise<{ bytes: Buffer; hash: string }> {
  const hash = createHash('sha256');
  const file = await open(path);
  let filled = 0;
  try {
    while (filled < buffer.length) {
      const { bytesRead } = await file.read(buffer, filled, Math.min(READ_BYTES, buffer.length - filled));
      if (bytesRead === 0) break;
      hash.update(buffer.subarray(filled, filled + bytesRead));
      filled += bytesRead;
    }
  } finally {
    await file.close();
  }
  return { bytes: buffer.subarray(0, filled), hash: hash.digest('hex') };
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
    const { bytes, hash } = await readHashing(upload.path, buffer.subarray(0, upload.lengthBytes));
    if (bytes.length < upload.lengthBytes) return new Refusal('photo_missing');
    const problem = hash === claim.photoHash ? await jpegProblem(bytes) : 'photo_mismatch';
    if (problem) return new Refusal(problem);
    await writeWhole(checked.checkedPath, bytes);
    return checked;
  } finally {
    freeBuffers.push(buffer);
  }
}
