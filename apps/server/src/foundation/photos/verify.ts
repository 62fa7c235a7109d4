import { createHash } from 'node:crypto';
import { open } from 'node:fs/promises';
import { LIMITS, Refusal } from '@crop-pool/core';
import { writeWhole } from './disk';
import { jpegProblem } from './jpeg';
import type { Shelf, UploadKey } from './layout';
import { findUpload } from './uploads';

export interface PhotoClaim extends UploadKey {
  photoHash: string;
}

export interface CheckedUpload {
  uploadPath: string;
  checkedPath: string;
}

const READ_BYTES = 4 * 1024 * 1024;

/** One for each check that may run at once. A fresh buffer for every photo costs more than hashing it. */
const spareRooms: Buffer[] = [];

async function readHashing(path: string, room: Buffer): Promise<{ bytes: Buffer; hash: string }> {
  const hash = createHash('sha256');
  const file = await open(path);
  let filled = 0;
  try {
    while (filled < room.length) {
      const { bytesRead } = await file.read(room, filled, Math.min(READ_BYTES, room.length - filled));
      if (bytesRead === 0) break;
      hash.update(room.subarray(filled, filled + bytesRead));
      filled += bytesRead;
    }
  } finally {
    await file.close();
  }
  return { bytes: room.subarray(0, filled), hash: hash.digest('hex') };
}

/** Checks an upload, and writes the very bytes that passed to a new file, which no uploader has ever had open. */
export async function checkUpload(shelf: Shelf, claim: PhotoClaim): Promise<CheckedUpload | Refusal> {
  const upload = await findUpload(shelf, claim);
  if (!upload) return new Refusal('photo_missing');
  const checked = {
    uploadPath: upload.path,
    checkedPath: shelf.paths.upload(claim, `${claim.photoHash}.jpg`),
  };

  const room = spareRooms.pop() ?? Buffer.allocUnsafe(LIMITS.photoBytes);
  try {
    const { bytes, hash } = await readHashing(upload.path, room.subarray(0, upload.lengthBytes));
    if (bytes.length < upload.lengthBytes) return new Refusal('photo_missing');
    const problem = hash === claim.photoHash ? await jpegProblem(bytes) : 'photo_mismatch';
    if (problem) return new Refusal(problem);
    await writeWhole(checked.checkedPath, bytes);
    return checked;
  } finally {
    spareRooms.push(room);
  }
}
