import { once } from 'node:events';
import { setTimeout as delay } from 'node:timers/promises';
import { spawnExpo } from './expo';
import type { Instance } from './instance';

const RETRY_MS = 200;

export interface Metro {
  /** Resolves once the app has been bundled, so that the first visit does not wait. */
  warm(): Promise<void>;
  exited: Promise<unknown>;
  stop(): Promise<unknown>;
}

export function startMetro({ appPort, appUrl, serverUrl }: Instance): Metro {
  const args = ['start', '--localhost', '--port', String(appPort)];
  const expo = spawnExpo(args, ['ignore', 'pipe', 'inherit'], { EXPO_PUBLIC_SERVER_URL: serverUrl });
  const exited = once(expo, 'exit');
  process.on('exit', () => expo.kill());

  // Expo names its address long before the app is ready, so its output is held back until then.
  let earlyOutput = '';
  const holdBack = (chunk: Buffer): void => void (earlyOutput += chunk);
  expo.stdout?.on('data', holdBack);

  async function readPage(): Promise<string> {
    const response = await fetch(appUrl).catch(() => null);
    return response?.ok ? response.text() : delay(RETRY_MS).then(readPage);
  }

  return {
    exited,
    async warm() {
      const [, scriptPath = ''] = /<script src="([^"]+)"/.exec(await readPage()) ?? [];
      const bundle = await fetch(new URL(scriptPath, appUrl));
      await bundle.arrayBuffer();
      expo.stdout?.off('data', holdBack).pipe(process.stdout);
      if (!bundle.ok)
        console.error(`The app did not bundle. Mend this, then reload the page.\n${earlyOutput}`);
    },
    stop() {
      expo.kill();
      return exited;
    },
  };
}
