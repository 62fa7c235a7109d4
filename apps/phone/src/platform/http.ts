import type { HttpPort, HttpResponse } from '@crop-pool/client';

async function read(response: Response): Promise<HttpResponse> {
  const headers: Record<string, string> = {};
  response.headers.forEach((value, name) => {
    headers[name] = value;
  });
  return { status: response.status, headers, body: await response.text() };
}

export const http: HttpPort = {
  send({ url, method, headers, body }) {
    const controller = new AbortController();
    const { signal } = controller;
    const response = new Promise<HttpResponse>((resolve, reject) => {
      // On Android, an abort in mid-body would resolve with the half that had arrived.
      signal.addEventListener('abort', () => reject(new Error('The request was cancelled.')));
      fetch(url, { method, headers, body, signal, credentials: 'omit' }).then(read).then(resolve, reject);
    });
    return { response, cancel: () => controller.abort() };
  },
};
