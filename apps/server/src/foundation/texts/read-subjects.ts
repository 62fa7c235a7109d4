import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';

/** The JSON files in one language's folder, each under its name. */
export function readSubjects(folder: string): Record<string, object> {
  const files = readdirSync(folder).filter((file) => file.endsWith('.json'));
  return Object.fromEntries(
    files.map((file) => [basename(file, '.json'), JSON.parse(readFileSync(join(folder, file), 'utf8'))]),
  );
}
