import { assert } from 'chai';
import { createElement, createRef, type ReactElement } from 'react';
import type { CameraPort, Shutter } from '../../../apps/phone/src/ports';
import type { Contract } from './contract';

export interface CameraRig {
  camera: CameraPort;
  /** Sets what the farmer answers when asked. */
  allow(isAllowed: boolean): void;
  mount(element: ReactElement): void;
  read(uri: string): Promise<Uint8Array>;
}

export const cameraContract: Contract<CameraRig> = {
  async 'reports a refusal, and a later change of mind'({ camera, allow }) {
    allow(false);
    assert.isFalse(await camera.requestPermission());
    allow(true);
    assert.isTrue(await camera.requestPermission());
  },

  async 'takes a JPEG once ready, each at an address of its own'({ camera, allow, mount, read }) {
    allow(true);
    await camera.requestPermission();
    const ref = createRef<Shutter>();
    await new Promise<void>((onReady, onError) =>
      mount(createElement(camera.Viewfinder, { ref, onReady, onError })),
    );
    const first = await ref.current!.capture();
    assert.notEqual(await ref.current!.capture(), first);
    assert.deepEqual([...(await read(first)).slice(0, 3)], [0xff, 0xd8, 0xff]);
  },
};
