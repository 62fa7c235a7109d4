import { simulateSale, type SaleOrder } from './sale';
import { Host } from './world/host';

// A process of its own, with its own server and database. It runs one sale for each order that it is sent.

const [databaseUrl = '', photoDir = ''] = [process.env.DATABASE_URL, process.env.PHOTO_DIR];
const host = new Host(databaseUrl, photoDir);
await host.install();

process.on('message', async (order: SaleOrder) => process.send?.(await simulateSale(host, order)));
process.on('disconnect', () => process.exit());
process.send?.('ready');
