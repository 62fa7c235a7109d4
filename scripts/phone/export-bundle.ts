import { readFile, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { PHONE_DIR, runInPhone } from './expo';

export interface Bundle {
  file: string;
  sizeBytes: number;
  isBytecode: boolean;
  /** Every file that went into it. */
  sources: string[];
}

// React Native's Hermes compiler for Linux is built for x86-64 alone.
const HAS_HERMES_COMPILER = process.platform !== 'linux' || process.arch === 'x64';

/** Exports the production entry. As in a store build, debugging data goes to the source map. */
export async function exportBundle(platform: 'android' | 'ios'): Promise<Bundle> {
  const dir = join(PHONE_DIR, 'dist', platform);
  const options = ['--platform', platform, '--output-dir', dir, '--source-maps', '--max-workers', '2'];
  await runInPhone(['expo', 'export', ...options, ...(HAS_HERMES_COMPILER ? [] : ['--no-bytecode'])]);
  const metadata = JSON.parse(await readFile(join(dir, 'metadata.json'), 'utf8'));
  const file = join(dir, metadata.fileMetadata[platform].bundle);
  const { sources } = JSON.parse(await readFile(`${file}.map`, 'utf8'));
  return { file, sources, sizeBytes: (await stat(file)).size, isBytecode: HAS_HERMES_COMPILER };
}
