import type { SocketPort } from '@crop-pool/client';
import { WebSocket } from 'ws';

export const nodeSockets: SocketPort = {
  open(url, on) {
    const socket = new WebSocket(url, { perMessageDeflate: false });
    socket.on('open', on.open);
    socket.on('message', (data) => on.message(String(data)));
    socket.on('close', (code) => on.close(code));
    // Every error is followed by a close.
    socket.on('error', () => {});
    return {
      send(text) {
        if (socket.readyState === WebSocket.OPEN) socket.send(text);
      },
      close() {
        for (const event of ['open', 'message', 'close']) socket.removeAllListeners(event);
        // A closing handshake over a dead link would keep the process alive for half a minute.
        socket.terminate();
      },
    };
  },
};
