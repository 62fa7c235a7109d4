import { CAMERA_JPEG_QUALITY } from '@crop-pool/core';
import { PICTURE_SIZE, producePicture, type Produce } from '../../shared/produce-picture';

/** What the stand-in camera is pointed at. */
export type Scene = { kind: 'drawn' | 'file'; uri: string } | { kind: 'webcam'; stream: MediaStream };

export function drawnScene(crop: Produce['crop'], quality = Math.random()): Scene {
  const svg = producePicture({ crop, quality, seed: Math.floor(Math.random() * 2 ** 31) });
  return { kind: 'drawn', uri: `data:image/svg+xml,${encodeURIComponent(svg)}` };
}

/** The address of a JPEG. A chosen file keeps its bytes, metadata and all. */
export async function photograph(scene: Scene, video: HTMLVideoElement | null): Promise<string> {
  if (scene.kind === 'webcam') {
    if (!video?.videoWidth) throw new Error('The webcam has not started.');
    return toJpeg(video, { width: video.videoWidth, height: video.videoHeight });
  }
  if (scene.kind === 'file') return scene.uri;
  const image = Object.assign(new Image(), { src: scene.uri });
  await image.decode();
  return toJpeg(image, PICTURE_SIZE);
}

async function toJpeg(source: CanvasImageSource, size: { width: number; height: number }): Promise<string> {
  const canvas = new OffscreenCanvas(size.width, size.height);
  canvas.getContext('2d')?.drawImage(source, 0, 0);
  return URL.createObjectURL(
    await canvas.convertToBlob({ type: 'image/jpeg', quality: CAMERA_JPEG_QUALITY / 100 }),
  );
}
