import { hasHermesBuild, PLATFORM, runOnHermes } from './vm';

const [scriptPath = 'tests/hermes/checks/all.ts'] = process.argv.slice(2);

console.log(
  hasHermesBuild ? await runOnHermes(scriptPath) : `Skipped: the Hermes VM has no build for ${PLATFORM}.`,
);
