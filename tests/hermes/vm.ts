import { spawnSync } from 'node:child_process';
import { mkdirSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join, parse, resolve } from 'node:path';
import { transformAsync } from '@babel/core';
import { LANGUAGES, separatorsOf } from '@crop-pool/core';
import { build } from 'esbuild';

const BINARIES: Record<string, string> = {
  'linux x64': 'linux64-bin/hermes',
  'darwin arm64': 'osx-bin/hermes',
  'darwin x64': 'osx-bin/hermes',
  'win32 x64': 'win64-bin/hermes.exe',
};
const BUNDLE_DIR = 'tests/hermes/dist';
const TIME_LIMIT_MS = 2 * 60_000;

export const PLATFORM = `${process.platform} ${process.arch}`;
export const hasHermesBuild = PLATFORM in BINARIES;

async function bundle(scriptPath: string): Promise<string> {
  const { outputFiles } = await build({
    stdin: {
      contents: `
        import './runtime/globals';
        import { runScript } from './runtime/run-script';
        import script from ${JSON.stringify(resolve(scriptPath))};
        runScript(script);`,
      resolveDir: import.meta.dirname,
    },
    bundle: true,
    write: false,
    format: 'iife',
    // Packages resolve as Metro resolves them for a phone, so an import of a Node module fails here too.
    platform: 'neutral',
    conditions: ['react-native'],
    mainFields: ['react-native', 'browser', 'main'],
    loader: { '.jsonl': 'text' },
    define: {
      NUMBER_SEPARATORS: JSON.stringify(Object.fromEntries(LANGUAGES.map((tag) => [tag, separatorsOf(tag)]))),
    },
  });
  const compiled = await transformAsync(outputFiles[0]!.text, {
    filename: 'bundle.js',
    sourceType: 'script',
    configFile: false,
    presets: [
      ['module:@react-native/babel-preset', { dev: false, compact: false, enableBabelRuntime: false }],
    ],
  });
  return compiled!.code!;
}

function hermes(...args: string[]): { stdout: string; stderr: string } {
  const binary = createRequire(import.meta.url).resolve(`hermes-engine-cli/${BINARIES[PLATFORM]}`);
  const { error, ...output } = spawnSync(binary, args, { encoding: 'utf8', timeout: TIME_LIMIT_MS });
  if (error) throw error;
  return output;
}

/**
 * Gives a function that calls a script's default export on a new VM, and returns its result, which must fit in JSON.
 * What the script logs is passed on. The function throws if the script does, or never finishes.
 */
export async function compileForHermes(scriptPath: string): Promise<() => unknown> {
  const bundlePath = join(BUNDLE_DIR, `${parse(scriptPath).name}.js`);
  const bytecodePath = `${bundlePath}.hbc`;
  mkdirSync(BUNDLE_DIR, { recursive: true });
  writeFileSync(bundlePath, await bundle(scriptPath));
  // As in a release build: all of it optimised ahead of the run, and promises settled before the next timer.
  const compiled = hermes('-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath);
  if (compiled.stderr) throw new Error(compiled.stderr);

  return () => {
    const { stdout, stderr } = hermes('-Xmicrotask-queue', bytecodePath);
    const [log, result] = stdout.split(/^RESULT /m);
    process.stdout.write(log!);
    if (!result)
      throw new Error(
        `${scriptPath} failed on Hermes. ${stderr || 'It waits for something that never comes.'}`,
      );
    return JSON.parse(result);
  };
}
