import { writeFileSync } from 'node:fs';
import { pathToFileURL } from 'node:url';
import { CACHE } from './fake-blob-util';

/** expo-print names its PDF at random, and that name is what the receiver would see. */
export const printToFileAsync = jest.fn(async ({ html }) => {
  writeFileSync(`${CACHE}/5f0c1e.pdf`, `%PDF ${html}`);
  return { uri: pathToFileURL(`${CACHE}/5f0c1e.pdf`).href, numberOfPages: 1 };
});
