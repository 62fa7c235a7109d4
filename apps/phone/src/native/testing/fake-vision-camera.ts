// react-native-vision-camera as on an iPhone, whose own format is HEIC.
import { randomUUID } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { useEffect, useMemo } from 'react';
import type { CameraViewProps, PhotoOutputOptions } from 'react-native-vision-camera';
import { CACHE } from './fake-blob-util';

const JPEG = Buffer.from([0xff, 0xd8, 0xff, 0xe1]);
const HEIC = Buffer.from('\0\0\0\x18ftypheic');

export const lens = { isAllowed: false, isRunning: false, outputsMade: 0 };

export const VisionCamera = {
  // Android says this after a refusal too, as long as it may ask again.
  cameraPermissionStatus: 'not-determined',
  requestCameraPermission: async () => lens.isAllowed,
};

/** A new resolution object, equal or not, makes a new output and restarts the camera. */
export function usePhotoOutput({ containerFormat, targetResolution }: Partial<PhotoOutputOptions> = {}) {
  return useMemo(() => {
    lens.outputsMade++;
    return {
      async capturePhotoToFile() {
        const filePath = `${CACHE}/VisionCamera_${randomUUID()}`;
        writeFileSync(filePath, containerFormat === 'jpeg' ? JPEG : HEIC);
        return { filePath };
      },
    };
  }, [containerFormat, targetResolution]);
}

export function Camera({ isActive, onStarted }: CameraViewProps) {
  useEffect(() => {
    lens.isRunning = isActive;
    if (isActive) onStarted?.();
  }, [isActive]);
  return null;
}
