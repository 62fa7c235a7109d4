// Part of `npm run lint`. Fails on any cycle of imports between files or between folders, type imports included.
import { readFileSync } from 'node:fs';
import { posix } from 'node:path';
import ts from 'typescript';
import { fileCycles, folderCycles, type Import } from './cycles/find-cycles';

const RESOLUTION = { module: ts.ModuleKind.Preserve, moduleResolution: ts.ModuleResolutionKind.Bundler };
/** A unit test sits beside its source, and may build its set-up from the layers above. */
const UNIT_TEST = /\.test\.tsx?$|\/testing\//;

function importsOf(from: string): Import[] {
  return ts.preProcessFile(readFileSync(from, 'utf8')).importedFiles.flatMap(({ fileName }) => {
    const found = ts.resolveModuleName(fileName, from, RESOLUTION, ts.sys).resolvedModule?.resolvedFileName;
    return found && !found.includes('node_modules') ? [{ from, to: posix.relative('.', found) }] : [];
  });
}

const files = ts.sys.readDirectory('.', ['.ts', '.tsx'], ['**/node_modules', '**/dist']);
const imports = files.map((file) => posix.relative('.', file)).flatMap(importsOf);
const cycles = [...fileCycles(imports), ...folderCycles(imports.filter(({ from }) => !UNIT_TEST.test(from)))];

for (const cycle of cycles) {
  console.error('Import cycle:');
  for (const { from, to, cause } of cycle)
    console.error(`  ${from} → ${to}  (${cause.from} imports ${cause.to})`);
}
process.exitCode = cycles.length ? 1 : 0;
