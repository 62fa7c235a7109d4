import type { Grade } from '@crop-pool/core';
import { produceJpeg } from '../kit/photos';

/** What a practice neighbour brings to every pool. */
export interface Harvest {
  qtyKg: number;
  deliveredKg: number;
  grade: Grade;
  /** How the sack is drawn, and so how it is scored: 0 to 1. */
  quality: number;
}

const HARVESTS = [
  { qtyKg: 450, deliveredKg: 450, grade: 'A', quality: 0.97 },
  { qtyKg: 270, deliveredKg: 270, grade: 'B', quality: 0.62 },
  // One delivers short, so that the shares are seen to move.
  { qtyKg: 360, deliveredKg: 315, grade: 'A', quality: 0.8 },
  { qtyKg: 180, deliveredKg: 180, grade: 'C', quality: 0.25 },
  { qtyKg: 225, deliveredKg: 225, grade: 'B', quality: 0.5 },
  { qtyKg: 315, deliveredKg: 315, grade: 'A', quality: 0.88 },
] as const satisfies Harvest[];

const kindOf = (neighbourNumber: number): number => (neighbourNumber - 1) % HARVESTS.length;

export function harvestOf(neighbourNumber: number): Harvest {
  return HARVESTS[kindOf(neighbourNumber)] ?? HARVESTS[0];
}

const photos = new Map<string, Promise<Buffer>>();

/** Drawn once each: a picture costs more than all the rest of a neighbour's sale. */
export function sackPhoto(neighbourNumber: number, cropName: string): Promise<Buffer> {
  const crop = /ma[iíï][sz]|corn|mahindi/i.test(cropName) ? 'maize' : 'beans';
  const seed = kindOf(neighbourNumber);
  const photo =
    photos.get(crop + seed) ?? produceJpeg({ crop, seed, quality: harvestOf(neighbourNumber).quality });
  photos.set(crop + seed, photo);
  return photo;
}
