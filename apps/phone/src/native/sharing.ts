import { setStringAsync } from 'expo-clipboard';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import type { SharingPort } from '../ports';
import { toPath, toUri, type Folders } from './folders';

const A4_POINTS = { width: 595, height: 842 };

/** Makes a file name safe, since it includes the crop as typed. It keeps the end, with the extension, within 255 bytes. */
function fileName(name: string): string {
  return [...name.replace(/[\p{Cc}/\\:*?"<>|%#]/gu, '-')].slice(-60).join('');
}

export function createSharing(folders: Folders): SharingPort {
  // The file is left in scratch, since the chosen app may read it after the share sheet has closed.
  async function share(path: string, name: string, mimeType: string): Promise<void> {
    await shareAsync(toUri(await folders.adopt(path, fileName(name))), { mimeType });
  }

  return {
    async copy(text) {
      await setStringAsync(text);
    },
    async shareText(message) {
      await Share.share({ message });
    },
    async shareFile({ name, mimeType, text }) {
      const path = await folders.scratchPath();
      await BlobUtil.fs.writeFile(path, text, 'utf8');
      await share(path, name, mimeType);
    },
    async sharePdf({ name, html }) {
      const { uri } = await printToFileAsync({ html, ...A4_POINTS });
      await share(toPath(uri), name, 'application/pdf');
    },
  };
}
