import type { HttpRequest, HttpResponse, OnProgress, Transfer } from '@crop-pool/client';

// These use XMLHttpRequest because fetch does not report an upload's progress.

export function sendBlob(request: HttpRequest, load: () => Promise<Blob>, onProgress: OnProgress): Transfer {
  const xhr = new XMLHttpRequest();
  xhr.upload.onprogress = ({ loaded }) => onProgress(loaded);
  return cancellable(async (signal) => {
    const answer = await exchange(xhr, request, await load(), signal);
    return responseOf(xhr, await answer.text());
  });
}

export function receiveBlob(
  request: HttpRequest,
  save: (blob: Blob) => Promise<void>,
  onProgress: OnProgress,
): Transfer {
  const xhr = new XMLHttpRequest();
  xhr.onprogress = ({ loaded }) => onProgress(loaded);
  return cancellable(async (signal) => {
    const answer = await exchange(xhr, request, null, signal);
    if (xhr.status !== 200) return responseOf(xhr, await answer.text());
    await save(answer);
    return responseOf(xhr, '');
  });
}

function cancellable(run: (signal: AbortSignal) => Promise<HttpResponse>): Transfer {
  const controller = new AbortController();
  return { response: run(controller.signal), cancel: () => controller.abort() };
}

function exchange(
  xhr: XMLHttpRequest,
  { method, url, headers }: HttpRequest,
  body: Blob | null,
  signal: AbortSignal,
): Promise<Blob> {
  return new Promise((resolve, reject) => {
    signal.throwIfAborted();
    signal.addEventListener('abort', () => xhr.abort());
    xhr.open(method, url);
    for (const [name, value] of Object.entries(headers)) xhr.setRequestHeader(name, value);
    xhr.responseType = 'blob';
    xhr.onload = () => resolve(xhr.response);
    xhr.onerror = xhr.onabort = ({ type }) => reject(new Error(`The transfer ended with ${type}.`));
    xhr.send(body);
  });
}

function responseOf(xhr: XMLHttpRequest, body: string): HttpResponse {
  const lines = [...xhr.getAllResponseHeaders().matchAll(/^(.+?): (.*)$/gm)];
  return { status: xhr.status, headers: Object.fromEntries(lines.map((line) => line.slice(1))), body };
}
