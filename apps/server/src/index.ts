export { buildServer, type Server, type ServerOptions } from './build-server';
export { openDatabase, type Database } from './foundation/db/database';
export { migrate } from './foundation/db/migrate';
export { writeMark } from './foundation/photos/directory-mark';
export { layoutOf } from './foundation/photos/layout';
export type { Clock } from './foundation/clock';
