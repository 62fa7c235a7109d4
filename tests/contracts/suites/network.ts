import type { HttpPort, SocketPort } from '@crop-pool/client';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { assert } from 'chai';
import { assertRejects, type Contract } from './contract';
import { get } from './files';

export const httpContract: Contract<{ http: HttpPort; serverUrl: string }> = {
  async 'sends text as UTF-8, and resolves with any status'({ http, serverUrl }) {
    const body = '{"alias":"गीता 🌾"}';
    const headers = { 'content-type': 'application/json' };
    const response = await http.send({ method: 'POST', url: `${serverUrl}/echo/503`, headers, body })
      .response;
    assert.equal(response.status, 503);
    const hex = bytesToHex(utf8ToBytes(body));
    assert.deepEqual(JSON.parse(response.body), { method: 'POST', contentType: 'application/json', hex });
  },

  async 'names headers in lower case'({ http, serverUrl }) {
    const { headers, body } = await http.send({ ...get(`${serverUrl}/echo/200`), method: 'HEAD' }).response;
    assert.deepEqual([headers['upload-offset'], body], ['0', '']);
  },

  async 'rejects on a broken link'({ http, serverUrl }) {
    await assertRejects(http.send(get(`${serverUrl}/drop`)).response);
  },

  async 'rejects when the link is cut in mid-body'({ http, serverUrl }) {
    await assertRejects(http.send(get(`${serverUrl}/cut-json`)).response);
  },

  async 'rejects when cancelled'({ http, serverUrl }) {
    const transfer = http.send(get(`${serverUrl}/silent`));
    transfer.cancel();
    await assertRejects(transfer.response);
  },
};

/** Says `text`, then asks the server to close, and resolves with all that the port reported. */
function converse(sockets: SocketPort, url: string, text: string) {
  const events: unknown[] = [];
  return new Promise((resolve) => {
    const socket = sockets.open(url.replace('http', 'ws'), {
      open() {
        events.push('open');
        socket.send(text);
        socket.send('close');
      },
      message: (message) => events.push(message),
      close: (code) => resolve([...events, code]),
    });
  });
}

export const socketsContract: Contract<{ sockets: SocketPort; serverUrl: string }> = {
  async "carries text both ways, and the server's close code"({ sockets, serverUrl }) {
    assert.deepEqual(await converse(sockets, `${serverUrl}/live`, 'مرحبا'), ['open', 'مرحبا', 4401]);
  },

  async 'reports a refused connection as a close'({ sockets, serverUrl }) {
    assert.deepEqual(await converse(sockets, `${serverUrl}/nowhere`, ''), [1006]);
  },

  async 'never opens a socket that was closed while connecting'({ sockets, serverUrl }) {
    let hasOpened = false;
    const on = { open: () => (hasOpened = true), message() {}, close() {} };
    sockets.open(`${serverUrl.replace('http', 'ws')}/live`, on).close();
    await converse(sockets, `${serverUrl}/live`, 'a later socket has come and gone');
    assert.isFalse(hasOpened);
  },
};
