import { simulateSale, type SaleTask } from './sale';
import { SimulatedServer } from './base/server';

// A process of its own, with its own server and database. It runs one sale for each task that it is sent.

const [databaseUrl = '', photoDir = ''] = [process.env.DATABASE_URL, process.env.PHOTO_DIR];
const server = new SimulatedServer(databaseUrl, photoDir);
await server.install();

process.on('message', async (task: SaleTask) => process.send?.(await simulateSale(server, task)));
process.on('disconnect', () => process.exit());
process.send?.('ready');
