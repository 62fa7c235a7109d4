import { relative } from 'node:path';
import { bundleFaults } from './bundle-contents';
import { exportFor, readBundle } from './export-bundle';

const MAX_BYTECODE_BYTES = 5_800_000;
const PLATFORMS = ['android', 'ios'] as const;

console.log('Exporting for Android and iOS…');
await exportFor(PLATFORMS);

for (const platform of PLATFORMS) {
  const { file, sizeBytes, isBytecode, sources } = await readBundle(platform);
  const form = isBytecode ? 'Hermes bytecode' : 'JavaScript (there is no Hermes compiler for this processor)';
  console.log(`  ${relative('.', file)}: ${sizeBytes.toLocaleString('en')} bytes of ${form}`);

  const faults = bundleFaults(sources);
  if (isBytecode && sizeBytes > MAX_BYTECODE_BYTES) faults.push(`is over ${MAX_BYTECODE_BYTES} bytes`);
  for (const fault of faults) console.error(`  The bundle ${fault}`);
  if (faults.length > 0) process.exitCode = 1;
  else console.log(`  Its ${sources.length} source files include every native adapter and no stand-in.`);
}
