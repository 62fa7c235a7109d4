import { expect, test } from '@playwright/test';
import { bundleFaults } from '../../scripts/phone/bundle-contents';

test('the bundle check names every file that a release must not hold', () => {
  const strays = [
    '/dev/phone/stand-ins/storage.ts',
    '/apps/phone/src/native/testing/fake-mmkv.ts',
    '/packages/core/src/money/split.test.ts',
    '/apps/server/src/main.ts',
    '/node_modules/react-native-web/dist/index.js',
    '/apps/phone/node_modules/react-native-reanimated/src/index.ts',
  ];
  const released = [
    '/apps/phone/index.tsx',
    '/packages/client/src/index.ts',
    '/node_modules/react-native/index.js',
  ];
  const faults = bundleFaults([...released, ...strays]);
  expect(faults.filter((fault) => fault.startsWith('holds'))).toEqual(strays.map((path) => `holds ${path}`));
});

test('the bundle check names a missing adapter or native library', () => {
  const faults = bundleFaults(['/apps/phone/src/native/storage.ts']);
  expect(faults).toContain('lacks /apps/phone/src/native/camera.tsx');
  expect(faults).toContain('lacks /node_modules/react-native-mmkv/');
  expect(faults).not.toContain('lacks /apps/phone/src/native/storage.ts');
});
