import type { HttpResponse, Transfer } from '@crop-pool/client';
import type { FetchBlobResponse, StatefulPromise } from 'react-native-blob-util';

type Task = StatefulPromise<FetchBlobResponse>;
type Send = (start: () => Task) => Promise<FetchBlobResponse>;

/** A request with file work around it. `cancel` takes effect at any point, also before the request starts. */
export function transfer(work: (send: Send) => Promise<HttpResponse>): Transfer {
  let isCancelled = false;
  let task: Task | undefined;
  return {
    response: work((start) => {
      if (isCancelled) throw new Error('The transfer was cancelled.');
      return (task = start());
    }),
    cancel() {
      isCancelled = true;
      void task?.cancel();
    },
  };
}

export function headOf(answer: FetchBlobResponse): Omit<HttpResponse, 'body'> {
  // Headers come in a separate event. On iOS they are missing if the response arrives before it.
  const { status, headers = {} } = answer.info();
  const named = Object.entries<string>(headers).map(([name, value]) => [name.toLowerCase(), value]);
  return { status, headers: Object.fromEntries(named) };
}
