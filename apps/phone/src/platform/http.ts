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
      // On a phone, a body that is cut short leaves `text()` waiting for ever, even after an abort.
      signal.addEventListener('abort', () => reject(new Error('The request was cancelled.')));
      fetch(url, { method, headers, body, signal, credentials: 'omit' }).then(read).then(resolve, reject);
    });
    return { response, cancel: () => controller.abort() };
  },
};
