import { compileForHermes, hasHermesBuild, PLATFORM } from './vm';

const [scriptPath = 'tests/hermes/checks/all.ts'] = process.argv.slice(2);

console.log(
  hasHermesBuild
    ? (await compileForHermes(scriptPath))()
    : `Skipped: the Hermes VM has no build for ${PLATFORM}.`,
);
