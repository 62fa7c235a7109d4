import { randomBytes } from 'node:crypto';
import sharp from 'sharp';
import { producePicture, type Produce } from '../shared/produce-picture';

/** A JPEG of noise, different each time. */
export function smallPhoto(width = 64, height = 48): Promise<Buffer> {
  return sharp(randomBytes(width * height * 3), { raw: { width, height, channels: 3 } })
    .jpeg()
    .toBuffer();
}

export function produceJpeg(produce: Produce): Promise<Buffer> {
  return sharp(Buffer.from(producePicture(produce)))
    .jpeg({ quality: 85 })
    .toBuffer();
}
