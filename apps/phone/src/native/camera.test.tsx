import { filesOnPhone, newPhone, readUri } from './testing/fake-blob-util';

import { act, render } from '@testing-library/react-native';
import { createRef } from 'react';
import type { Shutter } from '../ports';
import { driveAppState } from '../platform/testing/app-state';
import { testContracts } from '../../../../tests/contracts/suites';
import { createCamera } from './camera';
import { createFolders } from './folders';
import { lens } from './testing/fake-vision-camera';

jest.mock('react-native-vision-camera', () => jest.requireActual('./testing/fake-vision-camera'));

let moveApp: ReturnType<typeof driveAppState>;
beforeEach(() => {
  newPhone('ios');
  moveApp = driveAppState();
  lens.outputsMade = 0;
});

testContracts(test, {
  camera: () => ({
    camera: createCamera(createFolders()),
    allow: (isAllowed) => (lens.isAllowed = isAllowed),
    mount: render,
    read: readUri,
  }),
});

function openViewfinder() {
  const folders = createFolders();
  const { Viewfinder } = createCamera(folders);
  const shutter = createRef<Shutter>();
  render(<Viewfinder ref={shutter} onReady={() => {}} onError={() => {}} />);
  return { folders, shutter };
}

test('lets go of the camera in the background, and resumes with the same output', () => {
  openViewfinder();
  act(() => moveApp('background'));
  expect(lens.isRunning).toBe(false);
  act(() => moveApp('active'));
  expect(lens).toMatchObject({ isRunning: true, outputsMade: 1 });
});

test('leaves no photo that a wipe would miss', async () => {
  const { folders, shutter } = openViewfinder();
  await shutter.current!.capture();
  expect(filesOnPhone()).toHaveLength(1);
  await folders.emptyScratch();
  expect(filesOnPhone()).toEqual([]);
});
