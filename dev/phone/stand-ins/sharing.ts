import type { SharingPort } from '@crop-pool/phone/src/ports';
import { createStore } from 'zustand/vanilla';

/** What last left the app through the share sheet or the clipboard. The panel shows the text. */
export const shared = createStore<{ text: string | null; html: string | null }>(() => ({
  text: null,
  html: null,
}));

async function copy(text: string): Promise<void> {
  shared.setState({ text });
  await navigator.clipboard.writeText(text);
}

export const sharing: SharingPort = {
  copy,
  shareText: copy,
  async shareFile({ name, mimeType, text }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    link.download = name;
    link.click();
    URL.revokeObjectURL(link.href);
  },
  /** The browser's print dialog saves the PDF. */
  async sharePdf({ name, html }) {
    shared.setState({ html });
    const frame = Object.assign(document.createElement('iframe'), {
      className: 'printer',
      title: name,
      srcdoc: html,
    });
    frame.sandbox.add('allow-same-origin', 'allow-modals');
    document.querySelector('.printer')?.remove();
    await new Promise((loaded) => {
      frame.onload = loaded;
      document.body.append(frame);
    });
    frame.contentWindow?.print();
  },
};
