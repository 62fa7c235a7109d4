import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { PHONE_DIR } from './expo';

const NATIVE_LIBRARIES = [
  'react-native-mmkv',
  'expo-secure-store',
  'react-native-vision-camera',
  'react-native-blob-util',
];

/** Test tools, the browser's libraries, and those whose native half is not linked. */
const BARRED_LIBRARY =
  /\/node_modules\/(chai|@?jest[^/]*|@testing-library|react-dom|react-native-(web|reanimated|gesture-handler)|idb-keyval)\//;
const RELEASED = /^\/(apps\/phone|packages\/(core|client))\//;
const OURS = /^(?!.*\/node_modules\/)\//;
const FOR_TESTS = /\/testing\/|\.test\./;

function isStray(source: string): boolean {
  return OURS.test(source) ? !RELEASED.test(source) || FOR_TESTS.test(source) : BARRED_LIBRARY.test(source);
}

/** What is wrong with a bundle, given its source map's files, each by its path from the repository's root. */
export function bundleFaults(sources: string[]): string[] {
  const adapters = readdirSync(join(PHONE_DIR, 'src/native')).filter((name) => /^[\w-]+\.tsx?$/.test(name));
  const needed = [
    ...adapters.map((name) => `/apps/phone/src/native/${name}`),
    ...NATIVE_LIBRARIES.map((name) => `/node_modules/${name}/`),
  ];
  return [
    ...sources.filter(isStray).map((source) => `holds ${source}`),
    ...needed
      .filter((path) => !sources.some((source) => source.includes(path)))
      .map((path) => `lacks ${path}`),
  ];
}
