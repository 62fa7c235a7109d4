import type { CameraPort, ViewfinderProps } from '@crop-pool/phone/src/ports';
import { useEffect, useImperativeHandle, useRef, useState, type ReactElement } from 'react';
import { showsTools } from './this-phone';
import './camera.css';
import { device } from './device';
import { drawnScene, photograph, type Scene } from './scene';

function Viewfinder({ ref, onReady }: ViewfinderProps): ReactElement {
  const [scene, setScene] = useState<Scene>(() => drawnScene('beans', 0.9));
  const [noWebcam, setNoWebcam] = useState(false);
  const video = useRef<HTMLVideoElement>(null);
  const fileInput = useRef<HTMLInputElement>(null);

  useImperativeHandle(ref, () => ({ capture: () => photograph(scene, video.current) }), [scene]);

  useEffect(() => {
    if (scene.kind !== 'webcam' || !video.current) return;
    video.current.srcObject = scene.stream;
    return () => scene.stream.getTracks().forEach((track) => track.stop());
  }, [scene]);

  const startWebcam = (): Promise<void> =>
    navigator.mediaDevices
      .getUserMedia({ video: { facingMode: 'environment', width: { ideal: 4096 } } })
      .then(
        (stream) => setScene({ kind: 'webcam', stream }),
        () => setNoWebcam(true),
      );

  return (
    <div className="viewfinder" lang="en" dir="ltr">
      {scene.kind === 'webcam' ? (
        <video ref={video} autoPlay muted playsInline />
      ) : (
        // A file that is no picture can be "taken" too, to try how the app refuses it.
        <img src={scene.uri} alt="" onLoad={() => onReady()} onError={() => onReady()} />
      )}
      <div role="group" aria-label="Stand-in camera" hidden={!showsTools}>
        <button onClick={() => setScene(drawnScene('beans'))}>Beans</button>
        <button onClick={() => setScene(drawnScene('maize'))}>Maize</button>
        <button onClick={startWebcam}>{noWebcam && scene.kind !== 'webcam' ? 'No webcam' : 'Webcam'}</button>
        <button onClick={() => fileInput.current?.click()}>Choose file</button>
        <input
          ref={fileInput}
          type="file"
          accept="image/jpeg"
          hidden
          onChange={({ target }) => {
            const file = target.files?.[0];
            if (file) setScene({ kind: 'file', uri: URL.createObjectURL(file) });
            target.value = '';
          }}
        />
      </div>
    </div>
  );
}

export const camera: CameraPort = {
  requestPermission: async () => device.getState().cameraAllowed,
  /** Plays a farmer who goes to the phone's settings and allows the camera. */
  async openSettings() {
    device.setState({ cameraAllowed: true });
  },
  Viewfinder,
};
