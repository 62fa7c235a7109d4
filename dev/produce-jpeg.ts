import sharp from 'sharp';
import { producePicture, type Produce } from './produce-picture';

export function produceJpeg(produce: Produce): Promise<Buffer> {
  return sharp(Buffer.from(producePicture(produce)))
    .jpeg({ quality: 85 })
    .toBuffer();
}
