import { cp, rm } from 'node:fs/promises';
import { build } from 'esbuild';
import server from '../apps/server/package.json' with { type: 'json' };
import core from '../packages/core/package.json' with { type: 'json' };

const outdir = 'apps/server/dist';

await rm(outdir, { recursive: true, force: true });
await build({
  entryPoints: ['apps/server/src/main.ts', 'apps/server/src/safety-main.ts'],
  outdir,
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  // Core is TypeScript source, so it is compiled in. Libraries load from node_modules, as they expect to.
  external: Object.keys({ ...server.dependencies, ...core.dependencies }).filter(
    (name) => name !== core.name,
  ),
  logLevel: 'warning',
});
await cp('apps/server/src/foundation/texts/locales', `${outdir}/locales`, { recursive: true });
