export { buildServer, type Server, type ServerOptions } from './build-server';
export { openDatabase, type Database } from './foundation/db/database';
export { migrate } from './foundation/db/migrate';
export type { Clock } from './foundation/clock';
