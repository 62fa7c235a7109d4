import { fileURLToPath } from 'node:url';
import { SetupError } from './preflight';

const USUAL_SERVER_PORT = 3000;
const USUAL_APP_PORT = 8081;

/** Where one `npm run dev` listens, and where it keeps its data. */
export interface Instance {
  serverPort: number;
  serverUrl: string;
  appPort: number;
  appUrl: string;
  appOrigins: string[];
  /** Used unless `DATABASE_URL` names one. */
  databaseName: string;
  dataDir: string;
}

function readPort(name: string, text: string): number {
  if (/^\s*\d+\s*$/.test(text) && Number(text) >= 1 && Number(text) <= 65_535) return Number(text);
  throw new SetupError(`Set ${name} to a whole number from 1 to 65535, not "${text}".`);
}

/** Each server port has its own data and app port, so that `PORT` alone lets two instances run side by side. */
export function readInstance(env: NodeJS.ProcessEnv): Instance {
  const serverPort = readPort('PORT', env.PORT || `${USUAL_SERVER_PORT}`);
  const appPort = readPort('APP_PORT', env.APP_PORT || `${USUAL_APP_PORT + serverPort - USUAL_SERVER_PORT}`);
  if (appPort === serverPort) throw new SetupError('Set PORT and APP_PORT to different ports.');
  const isUsual = serverPort === USUAL_SERVER_PORT;
  const appUrl = `http://localhost:${appPort}`;
  return {
    serverPort,
    serverUrl: `http://localhost:${serverPort}`,
    appPort,
    appUrl,
    appOrigins: [appUrl, `http://127.0.0.1:${appPort}`],
    databaseName: isUsual ? 'crop_pool' : `crop_pool_${serverPort}`,
    dataDir: fileURLToPath(new URL(isUsual ? '../.data' : `../.data/${serverPort}`, import.meta.url)),
  };
}
