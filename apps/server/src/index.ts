export { buildServer, type Server, type ServerOptions } from './build-server';
export { openDatabase, type Database } from './db/database';
export { migrate } from './db/migrate';
export type { Clock } from './services';
