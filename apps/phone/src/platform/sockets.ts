import type { SocketPort } from '@crop-pool/client';

/** A socket that its owner has closed reports nothing more. */
export const sockets: SocketPort = {
  open(url, on) {
    const socket = new WebSocket(url);
    socket.onopen = () => on.open();
    socket.onmessage = ({ data }) => on.message(String(data));
    socket.onclose = ({ code }) => on.close(code);
    return {
      send(text) {
        if (socket.readyState === WebSocket.OPEN) socket.send(text);
      },
      close() {
        // Android ignores a close while it is still connecting, and goes on to open the socket.
        socket.onopen = () => socket.close();
        socket.onmessage = null;
        socket.onclose = null;
        socket.close();
      },
    };
  },
};
