import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { assert } from 'chai';
import type { SharingPort } from '../../../apps/phone/src/ports';
import type { Contract } from './contract';

export interface SharingRig {
  sharing: SharingPort;
  clipboard(): Promise<string>;
  sharedText(): string | null | undefined;
  sharedFile(): Promise<{ name: string; mimeType: string; bytes: Uint8Array }>;
  printedHtml(): string | null | undefined;
}

export const sharingContract: Contract<SharingRig> = {
  async 'copies and shares text'({ sharing, clipboard, sharedText }) {
    await sharing.copy('K7M2QX');
    assert.equal(await clipboard(), 'K7M2QX');
    await sharing.shareText('Join with K7M2QX');
    assert.equal(sharedText(), 'Join with K7M2QX');
  },

  async 'shares a file by its name, with the mark that spreadsheets need'({ sharing, sharedFile }) {
    const text = '\ufeffगीता,1200\r\n';
    await sharing.shareFile({ name: 'payout ذرة.csv', mimeType: 'text/csv', text });
    const { name, mimeType, bytes } = await sharedFile();
    assert.deepEqual(
      [name, mimeType, bytesToHex(bytes)],
      ['payout ذرة.csv', 'text/csv', bytesToHex(utf8ToBytes(text))],
    );
  },

  async 'prints a page to share as a PDF'({ sharing, printedHtml }) {
    await sharing.sharePdf({ name: 'statement.pdf', html: '<p>1,200</p>' });
    assert.equal(printedHtml(), '<p>1,200</p>');
  },
};
