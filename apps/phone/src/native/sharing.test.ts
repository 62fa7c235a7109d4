import { filesOnPhone, newPhone, readUri } from './testing/fake-blob-util';

import { setStringAsync } from 'expo-clipboard';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { basename } from 'node:path';
import { fileURLToPath } from 'node:url';
import { Share } from 'react-native';
import { testContracts } from '../../../../tests/contracts/suites';
import { createFolders } from './folders';
import { createSharing } from './sharing';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));
jest.mock('expo-print', () => jest.requireActual('./testing/fake-print'));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const shareSheet = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

async function sharedFile() {
  const [uri, options] = jest.mocked(shareAsync).mock.lastCall!;
  return { name: basename(fileURLToPath(uri)), mimeType: options!.mimeType!, bytes: await readUri(uri) };
}

beforeEach(() => newPhone('android'));

testContracts(test, {
  sharing: () => ({
    sharing: createSharing(createFolders()),
    clipboard: async () => jest.mocked(setStringAsync).mock.lastCall![0],
    sharedText: () => shareSheet.mock.lastCall![0].message,
    sharedFile,
    printedHtml: () => jest.mocked(printToFileAsync).mock.lastCall![0]!.html,
  }),
});

test('shares a PDF under its own name, and leaves no copy that a wipe would miss', async () => {
  const folders = createFolders();
  await createSharing(folders).sharePdf({ name: 'statement.pdf', html: '<p>1,200</p>' });
  expect(await sharedFile()).toMatchObject({ name: 'statement.pdf', mimeType: 'application/pdf' });
  await folders.emptyScratch();
  expect(filesOnPhone()).toEqual([]);
});

test.each([
  ['beans/../../100% "dry"?.csv', 'beans-..-..-100- -dry--.csv'],
  [`${'🌽'.repeat(100)}.csv`, `${'🌽'.repeat(56)}.csv`],
])('makes a file name of whatever a farmer called the crop (%#)', async (name, fileName) => {
  await createSharing(createFolders()).shareFile({ name, mimeType: 'text/csv', text: '' });
  expect((await sharedFile()).name).toBe(fileName);
});
