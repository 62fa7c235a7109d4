import { subtle } from 'node:crypto';
import { readFile, stat } from 'node:fs/promises';
import { Refusal } from '@crop-pool/core';
import { ifPresent, writeWhole } from './disk';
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

/** Checks an upload, and writes the very bytes that passed to a new file, which no uploader has ever had open. */
export async function checkUpload(shelf: Shelf, claim: PhotoClaim): Promise<CheckedUpload | Refusal> {
  const upload = await findUpload(shelf, claim);
  if (!upload || upload.receivedBytes !== upload.lengthBytes) return new Refusal('photo_missing');
  const checked = {
    uploadPath: upload.path,
    checkedPath: shelf.paths.upload(claim, `${claim.photoHash}.jpg`),
  };
  if (await ifPresent(stat(checked.checkedPath))) return checked;

  const bytes = await readFile(upload.path);
  const hash = Buffer.from(await subtle.digest('SHA-256', bytes)).toString('hex');
  const problem = hash === claim.photoHash ? await jpegProblem(bytes) : 'photo_mismatch';
  if (problem) return new Refusal(problem);
  await writeWhole(checked.checkedPath, bytes);
  return checked;
}
