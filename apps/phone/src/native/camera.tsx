import { CAMERA_JPEG_QUALITY } from '@crop-pool/core';
import { useImperativeHandle, useSyncExternalStore, type ReactNode } from 'react';
import { Linking, StyleSheet } from 'react-native';
import type * as CameraLibrary from 'react-native-vision-camera';
import { foreground } from '../platform';
import type { CameraPort, ViewfinderProps } from '../ports';
import { toUri, type Folders } from './folders';

/** Loading the library starts Android's camera service, which a launch or a background run has no use for. */
function loadLibrary(): typeof CameraLibrary {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- React Native's way to load a module late.
  return require('react-native-vision-camera');
}

const PHOTO = {
  // iOS would otherwise write HEIC, which the server refuses.
  containerFormat: 'jpeg',
  // The nearest size is used, so this is the sensor's largest up to about 50 MP: within the server's limits.
  targetResolution: { width: 6048, height: 8064 },
  quality: CAMERA_JPEG_QUALITY / 100,
} as const;

export function createCamera(folders: Folders): CameraPort {
  function Viewfinder({ ref, onReady, onError }: ViewfinderProps): ReactNode {
    const { Camera, usePhotoOutput } = loadLibrary();
    const output = usePhotoOutput(PHOTO);
    const isActive = useSyncExternalStore(foreground.subscribe, foreground.get);
    useImperativeHandle(
      ref,
      () => ({
        async capture() {
          const { filePath } = await output.capturePhotoToFile({ flashMode: 'off' }, {});
          return toUri(await folders.adopt(filePath, 'photo.jpg'));
        },
      }),
      [output],
    );
    return (
      <Camera
        style={StyleSheet.absoluteFill}
        device="back"
        outputs={[output]}
        isActive={isActive}
        // Shows the whole frame, so that nobody is in the photo who was not on the screen.
        resizeMode="contain"
        enableNativeTapToFocusGesture
        onStarted={onReady}
        onError={onError}
      />
    );
  }

  return {
    async requestPermission() {
      const { VisionCamera } = loadLibrary();
      return VisionCamera.cameraPermissionStatus === 'authorized' || VisionCamera.requestCameraPermission();
    },
    openSettings: () => Linking.openSettings(),
    Viewfinder,
  };
}
