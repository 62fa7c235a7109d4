import type { HttpPort, HttpRequest, HttpResponse } from '@crop-pool/client';

async function read(response: Response, method: HttpRequest['method']): Promise<HttpResponse> {
  const headers: Record<string, string> = {};
  response.headers.forEach((value, name) => {
    headers[name] = value;
  });
  const body = await response.text();
  // On Android, a link cut in mid-body gives the half that had arrived. A compressed answer has no length to hold
  // that against, but half of a JSON object never parses, so this throws as a broken link should.
  if (method !== 'HEAD' && headers['content-type']?.includes('json')) JSON.parse(body);
  return { status: response.status, headers, body };
}

export const http: HttpPort = {
  send({ url, method, headers, body }) {
    const controller = new AbortController();
    const { signal } = controller;
    const response = new Promise<HttpResponse>((resolve, reject) => {
      // On Android, an abort in mid-body would resolve with the half that had arrived.
      signal.addEventListener('abort', () => reject(new Error('The request was cancelled.')));
      fetch(url, { method, headers, body, signal, credentials: 'omit' })
        .then((answer) => read(answer, method))
        .then(resolve, reject);
    });
    return { response, cancel: () => controller.abort() };
  },
};
