import { readFile, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { PHONE_DIR, runInPhone } from './expo';

type Platform = 'android' | 'ios';

export interface Bundle {
  file: string;
  sizeBytes: number;
  isBytecode: boolean;
  /** Every file that went into it. */
  sources: string[];
}

// React Native's Hermes compiler for Linux is built for x86-64 alone.
const HAS_HERMES_COMPILER = process.platform !== 'linux' || process.arch === 'x64';

const OUTPUT_DIR = join(PHONE_DIR, 'dist');

/** Exports the production entry. As in a store build, debugging data goes to the source map. */
export async function exportFor(platforms: readonly Platform[]): Promise<void> {
  await runInPhone([
    ...['expo', 'export', '--output-dir', OUTPUT_DIR, '--source-maps'],
    ...platforms.flatMap((platform) => ['--platform', platform]),
    ...(HAS_HERMES_COMPILER ? [] : ['--no-bytecode']),
  ]);
}

/** Reads what the last `exportFor` wrote. */
export async function readBundle(platform: Platform): Promise<Bundle> {
  const metadata = JSON.parse(await readFile(join(OUTPUT_DIR, 'metadata.json'), 'utf8'));
  const file = join(OUTPUT_DIR, metadata.fileMetadata[platform].bundle);
  const { sources } = JSON.parse(await readFile(`${file}.map`, 'utf8'));
  return { file, sources, sizeBytes: (await stat(file)).size, isBytecode: HAS_HERMES_COMPILER };
}

export async function exportBundle(platform: Platform): Promise<Bundle> {
  await exportFor([platform]);
  return readBundle(platform);
}
