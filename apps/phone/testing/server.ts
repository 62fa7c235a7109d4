import { fork } from 'node:child_process';
import { once } from 'node:events';
import type { Steps } from '../../../tests/native/remote-sale';

/** Starts the real server in a process of its own. Take one step at a time. */
export function startRemoteSale() {
  const child = fork('tests/native/remote-sale.ts', {
    execArgv: ['--import', 'tsx'],
    serialization: 'advanced',
  });
  const answer = async () => (await once(child, 'message'))[0][0];
  return {
    url: answer() as Promise<string>,
    step<Name extends keyof Steps>(name: Name, ...input: Parameters<Steps[Name]>) {
      child.send([name, ...input]);
      return answer() as ReturnType<Steps[Name]>;
    },
    async close() {
      child.disconnect();
      await once(child, 'exit');
    },
  };
}
